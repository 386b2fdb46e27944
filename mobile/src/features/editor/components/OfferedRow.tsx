import {
  decimal,
  DOCUMENT_TYPES,
  hasPrices,
  type DocumentType,
  type PriceMode,
} from '@vanround/domain';
import { memo } from 'react';

import { Text } from '@/components/Text';
import type { PricedLine } from '@/data/drafts/types';
import type { OfferedProduct } from '@/data/products/reads';
import { useFormat } from '@/hooks/useFormat';
import { InVan } from '@/widgets/documents/InVan';
import { RebateBadge } from '@/widgets/documents/LineBadges';

import { isShort, pricePerUnit } from '../lineCaptions';
import type { LineChanges } from '../useLineChanges';
import { ProductRow } from './ProductRow';

interface Props {
  product: OfferedProduct;
  line: PricedLine | undefined;
  type: DocumentType;
  priceMode: PriceMode;
  changes: LineChanges;
}

/** A product in the picker, with the price, stock and rebate that its line will show. */
export const OfferedRow = memo(function OfferedRow({
  product: { terms, inVan },
  line,
  type,
  priceMode,
  changes,
}: Props) {
  const format = useFormat();
  const isPriced = hasPrices({ type });
  const lacksStock = line
    ? isShort(line, type)
    : DOCUMENT_TYPES[type].stock === 'down' && decimal(inVan).lte(0);

  return (
    <ProductRow
      product={terms}
      details={
        <>
          <Text variant="caption" tone="third">
            {isPriced && `${pricePerUnit(terms, priceMode, format)} · `}
            <InVan qty={inVan} product={terms} isShort={lacksStock} />
          </Text>
          {isPriced && <RebateBadge percent={terms.rebatePct} />}
        </>
      }
      line={line}
      changes={changes}
    />
  );
});
