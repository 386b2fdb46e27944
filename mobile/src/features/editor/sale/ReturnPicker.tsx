import { groupBy, quantityLeft, sum, toQuantity } from '@vanround/domain';

import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { Text } from '@/components/Text';
import { readReturnable } from '@/data/documents/reads';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { WhenRead } from '@/widgets/WhenRead';

import { ProductRow } from '../components/ProductRow';
import { lineOf } from '../lineOf';
import { PickerSheet } from '../sheets/PickerSheet';
import type { DraftSheetProps } from '../types';
import type { LineChanges } from '../useLineChanges';

interface Props extends DraftSheetProps {
  saleId: string;
  changes: LineChanges;
}

/** A return made from a sale takes only that sale's goods. */
export function ReturnPicker({ draft, saleId, changes, onClose }: Props) {
  const format = useFormat();
  const read = useRead(['returnable', saleId], (db) => readReturnable(db, saleId));
  const byProduct = groupBy(read.data ?? [], (origin) => origin.line.productId);
  const goods = [...byProduct.values()].map((origins) => ({
    product: origins[0].line,
    left: toQuantity(sum(origins.map(quantityLeft))),
  }));

  return (
    <PickerSheet draft={draft} onClose={onClose}>
      <RowList
        sections={[
          {
            key: 'sold',
            heading: { icon: 'history', title: `Sold on ${draft.correctsNumber}` },
            data: goods,
          },
        ]}
        keyOf={({ product }) => product.productId}
        renderItem={({ product, left }) => (
          <ProductRow
            product={product}
            details={
              <Text variant="caption" tone="third">
                Up to {format.quantity(left, product)}
              </Text>
            }
            line={lineOf(draft, product.productId)}
            changes={changes}
          />
        )}
        empty={
          <WhenRead read={read} subject="The sale">
            <EmptyState
              icon="package"
              title="Nothing is left to return"
              message="All of this sale has come back, so you can delete the draft."
            />
          </WhenRead>
        }
      />
    </PickerSheet>
  );
}
