import { isPackagingNote } from '@vanround/domain';

import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { SearchField } from '@/components/SearchField';
import { useAction } from '@/hooks/useAction';
import { useSync } from '@/hooks/useSync';
import { WhenRead } from '@/widgets/WhenRead';

import { OfferedRow } from '../components/OfferedRow';
import { lineOf } from '../lineOf';
import type { DraftSheetProps } from '../types';
import type { LineChanges } from '../useLineChanges';
import { useOfferedProducts } from '../useOfferedProducts';
import { PickerSheet } from './PickerSheet';

interface Props extends DraftSheetProps {
  changes: LineChanges;
}

export function ProductPicker({ draft, changes, onClose }: Props) {
  const sync = useAction(useSync().syncNow);
  const { typed, setTyped, read, showMore } = useOfferedProducts(draft);
  const { usual = [], others = [] } = read.data ?? {};

  const nothingFound = read.data?.query ? (
    <EmptyState
      icon="search-x"
      title="No product matches"
      message="Check the spelling, or try part of the name or SKU."
    />
  ) : (
    <EmptyState
      icon="package"
      title={isPackagingNote(draft) ? 'No packaging yet' : 'No products yet'}
      message="The list comes from the office when you sync."
      action={{ label: 'Sync now', icon: 'refresh-cw', busy: sync.busy, onPress: sync.run }}
    />
  );

  return (
    <PickerSheet draft={draft} onClose={onClose}>
      <RowList
        header={
          <SearchField
            label="Search products"
            placeholder={isPackagingNote(draft) ? 'Name' : 'Name, SKU or barcode'}
            value={typed}
            onChangeText={setTyped}
          />
        }
        sections={[
          { key: 'usual', heading: { icon: 'history', title: 'Bought last' }, data: usual },
          {
            key: 'others',
            heading: usual.length > 0 ? { icon: 'package', title: 'Other products' } : undefined,
            data: others,
          },
        ]}
        keyOf={(product) => product.terms.productId}
        renderItem={(product) => (
          <OfferedRow
            product={product}
            line={lineOf(draft, product.terms.productId)}
            type={draft.type}
            priceMode={draft.priceMode}
            changes={changes}
          />
        )}
        empty={
          <WhenRead read={read} subject="The products">
            {nothingFound}
          </WhenRead>
        }
        onEndReached={showMore}
      />
    </PickerSheet>
  );
}
