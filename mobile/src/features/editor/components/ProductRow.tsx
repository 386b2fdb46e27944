import type { LineTerms } from '@vanround/domain';
import type { ReactNode } from 'react';

import { Plate } from '@/components/Plate';
import { Touchable } from '@/components/Touchable';
import type { PricedLine } from '@/data/drafts/types';
import { spacing } from '@/theme/metrics';

import { CountRow } from '../count/CountRow';
import type { LineChanges } from '../useLineChanges';
import { ItemRow } from './ItemRow';
import { RowQuantity } from './RowQuantity';

interface Props {
  product: Pick<LineTerms, 'productId' | 'name'>;
  details: ReactNode;
  line: PricedLine | undefined;
  changes: LineChanges;
}

/** One tap adds the product. From then on the row holds its line's controls. */
export function ProductRow({ product: { productId, name }, details, line, changes }: Props) {
  const add = () => changes.add(productId);

  if (line?.countState) return <CountRow line={line} changes={changes} />;
  return (
    <ItemRow name={name} details={details} onPress={line ? () => changes.edit(line.id) : add}>
      {line ? (
        <RowQuantity line={line} changes={changes} />
      ) : (
        <Touchable aria-label={`Add ${name}`} hitSlop={spacing.sm} onPress={add}>
          <Plate icon="plus" size="avatar" />
        </Touchable>
      )}
    </ItemRow>
  );
}
