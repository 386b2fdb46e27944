import { memo } from 'react';

import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PricedLine } from '@/data/drafts/types';
import { spacing } from '@/theme/metrics';

import { CountRow } from '../count/CountRow';
import type { LineChanges } from '../useLineChanges';
import { ItemRow } from './ItemRow';
import { LineStepper } from './LineStepper';

interface Props {
  productId: string;
  name: string;
  caption: string;
  line: PricedLine | undefined;
  changes: LineChanges;
}

/** One tap adds the product. From then on the row holds its line's controls. */
export const ProductRow = memo(function ProductRow({
  productId,
  name,
  caption,
  line,
  changes,
}: Props) {
  const add = () => changes.add(productId);

  if (line?.countState) return <CountRow line={line} changes={changes} />;
  return (
    <ItemRow
      name={name}
      details={
        <Text variant="caption" tone="third">
          {caption}
        </Text>
      }
      onPress={line ? () => changes.edit(line.id) : add}
    >
      {line ? (
        <LineStepper line={line} changes={changes} />
      ) : (
        <Touchable aria-label={`Add ${name}`} hitSlop={spacing.sm} onPress={add}>
          <Plate icon="plus" size="avatar" />
        </Touchable>
      )}
    </ItemRow>
  );
});
