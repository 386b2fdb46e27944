import { hasPrices, roundToCent, unitPriceOf } from '@vanround/domain';

import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { SearchField } from '@/components/SearchField';
import type { OfferedProduct } from '@/data/products/reads';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { WhenRead } from '@/widgets/WhenRead';

import { ProductRow } from '../components/ProductRow';
import { pricePerUnit, vanStock } from '../lineCaptions';
import { lineOf } from '../lineOf';
import type { LineChanges } from '../useLineChanges';
import { useOfferedProducts } from '../useOfferedProducts';
import { PickerSheet } from './PickerSheet';
import type { DraftSheetProps } from '../types';

interface Props extends DraftSheetProps {
  changes: LineChanges;
}

export function ProductPicker({ draft, changes, onClose }: Props) {
  const format = useFormat();
  const { syncNow } = useSync();
  const { typed, setTyped, read, showMore } = useOfferedProducts(draft);
  const { usual = [], others = [] } = read.data ?? {};

  function captionOf({ terms, inVan }: OfferedProduct) {
    const stock = vanStock(inVan, terms, format);
    if (!hasPrices(draft)) return stock;

    const exact = unitPriceOf({ ...terms, discountPct: '0' });
    // A gross price is rounded after its VAT is added, and a list price not at all.
    const isRebatedNet = draft.priceMode === 'net' && !exact.eq(terms.unitNet);
    const net = isRebatedNet ? roundToCent(exact) : exact;
    return `${pricePerUnit(net, terms, draft.priceMode, format)} · ${stock}`;
  }

  const nothingFound = read.data?.query ? (
    <EmptyState
      icon="search-x"
      title="No product matches"
      message="Check the spelling, or try part of the name or SKU."
    />
  ) : (
    <EmptyState
      icon="package"
      title="No products yet"
      message="They come from the office when you sync."
      action={{ label: 'Sync now', icon: 'refresh-cw', onPress: syncNow }}
    />
  );

  return (
    <PickerSheet draft={draft} onClose={onClose}>
      <RowList
        header={
          <SearchField
            label="Search products"
            placeholder="Name, SKU or barcode"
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
          <ProductRow
            productId={product.terms.productId}
            name={product.terms.name}
            caption={captionOf(product)}
            line={lineOf(draft, product.terms.productId)}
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
