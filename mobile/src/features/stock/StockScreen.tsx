import { router } from 'expo-router';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { BandFigure } from '@/components/BandFigure';
import { Button } from '@/components/Button';
import { Cluster } from '@/components/Cluster';
import { Screen } from '@/components/Screen';
import { readStockRefreshedAt } from '@/data/stock/reads';
import { readVanStockValue, type VanItem } from '@/data/stock/vanItems';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useStockRefresh } from '@/hooks/useStockRefresh';
import { useToday } from '@/hooks/useToday';
import { useVanName } from '@/hooks/useVanName';
import { NewDocumentSheet } from '@/widgets/documents/NewDocumentSheet';

import { VanItemSheet } from './components/VanItemSheet';
import { VanList } from './components/VanList';
import { useVanSearch } from './useVanSearch';

export function StockScreen() {
  const format = useFormat();
  const today = useToday();
  const vanName = useVanName();
  const refresh = useStockRefresh();
  const search = useVanSearch();
  const { data: value } = useRead(['vanStockValue'], readVanStockValue);
  const { data: refreshedAt } = useRead(['stockRefreshedAt'], readStockRefreshedAt);
  const [isChoosingType, setChoosingType] = useState(false);
  const [openItem, setOpenItem] = useState<VanItem | null>(null);

  function describeRefresh(): string {
    if (refresh.busy) return 'Asking…';
    if (!refreshedAt) return '–';
    const day = format.dateOf(refreshedAt);
    return day === today ? format.time(refreshedAt) : format.relativeDay(day, today);
  }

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
        band={
          <Cluster>
            <BandFigure label="Net value" value={value ? format.money(value) : '–'} />
            <BandFigure label="Refreshed" value={describeRefresh()} onPress={refresh.run} />
          </Cluster>
        }
        // Above the keyboard, it would leave a small phone no room for the matches.
        footer={
          search.query === '' && (
            <Button icon="plus" label="New stock document" onPress={() => setChoosingType(true)} />
          )
        }
      >
        <VanList search={search} onPress={setOpenItem} onRefresh={refresh.run} />
      </Screen>
      {isChoosingType && (
        <NewDocumentSheet
          title="New stock document"
          offers={(rules) => rules.customer === 'none'}
          onClose={() => setChoosingType(false)}
        />
      )}
      {openItem && <VanItemSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}
