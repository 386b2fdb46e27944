import { router } from 'expo-router';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { VanItem } from '@/data/stock/vanItems';
import { useStockRefresh } from '@/hooks/useStockRefresh';
import { useVanName } from '@/hooks/useVanName';
import { NewDocumentSheet } from '@/widgets/documents/NewDocumentSheet';

import { VanBand } from './components/VanBand';
import { VanItemSheet } from './components/VanItemSheet';
import { VanList } from './components/VanList';
import { useVanSearch } from './useVanSearch';

export function StockScreen() {
  const vanName = useVanName();
  const refresh = useStockRefresh();
  const search = useVanSearch();
  const [isChoosingType, setChoosingType] = useState(false);
  const [tapped, setTapped] = useState<VanItem | null>(null);

  // The quantity may change while its sheet is open.
  const listed = Object.values(search.read.data?.shelves ?? {}).flat();
  const openItem = listed.find((item) => item.productId === tapped?.productId) ?? tapped;

  return (
    <>
      <Screen
        title="Stock"
        subtitle={vanName}
        actions={
          <>
            <BandAction
              icon="printer"
              label="Print the van stock"
              onPress={() => router.navigate('/reports/stock')}
            />
            <BandAction icon="refresh-cw" label="Synchronise stock" onPress={refresh.run} />
          </>
        }
        band={<VanBand isRefreshing={refresh.busy} />}
        // Floating, it would cover the quantities. Above the keyboard, it would crowd out the matches.
        footer={
          search.query === '' && (
            <Button icon="plus" label="New stock document" onPress={() => setChoosingType(true)} />
          )
        }
      >
        <VanList search={search} onPress={setTapped} onRefresh={refresh.run} />
      </Screen>
      {isChoosingType && (
        <NewDocumentSheet
          title="New stock document"
          offers={(rules) => rules.customer === 'none'}
          onClose={() => setChoosingType(false)}
        />
      )}
      {openItem && <VanItemSheet item={openItem} onClose={() => setTapped(null)} />}
    </>
  );
}
