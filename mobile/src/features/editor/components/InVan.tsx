import { decimal, DOCUMENT_TYPES, uncountedQuantity, type DocumentType } from '@vanround/domain';

import { Text } from '@/components/Text';
import type { PricedLine } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';

import { vanStock } from '../lineCaptions';

/** The van's stock of a line's product, as a warning when the line takes more than that. */
export function InVan({ line, type }: { line: PricedLine; type: DocumentType }) {
  const stock = vanStock(line.inVan, line, useFormat());
  const isShort = DOCUMENT_TYPES[type].stock === 'down' && uncountedQuantity(line).gt(line.inVan);

  if (isShort)
    return (
      <Text variant="labelStrong" tone="bad">
        {decimal(line.inVan).gt(0) ? `Only ${stock}` : 'None in van'}
      </Text>
    );
  return (
    <Text variant="caption" tone="third">
      {stock}
    </Text>
  );
}
