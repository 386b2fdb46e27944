import type { DocumentType } from '@vanround/domain';
import { memo } from 'react';

import type { PricedLine } from '@/data/drafts/types';

import { InVan } from '../components/InVan';
import { ItemRow } from '../components/ItemRow';
import { LineStepper } from '../components/LineStepper';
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
      details={<InVan line={line} type={type} />}
      onPress={() => changes.edit(line.id)}
    >
      <LineStepper line={line} changes={changes} />
    </ItemRow>
  );
});
