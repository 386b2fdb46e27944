import type { DocumentType } from '@vanround/domain';
import { memo } from 'react';

import type { PricedLine } from '@/data/drafts/types';
import { InVan } from '@/widgets/documents/InVan';

import { ItemRow } from '../components/ItemRow';
import { RowQuantity } from '../components/RowQuantity';
import { isShort } from '../lineCaptions';
import type { LineChanges } from '../useLineChanges';

interface Props {
  line: PricedLine;
  type: DocumentType;
  changes: LineChanges;
}

export const StockRow = memo(function StockRow({ line, type, changes }: Props) {
  return (
    <ItemRow
      name={line.name}
      details={<InVan qty={line.inVan} product={line} isShort={isShort(line, type)} />}
      onPress={() => changes.edit(line.id)}
    >
      <RowQuantity line={line} changes={changes} />
    </ItemRow>
  );
});
