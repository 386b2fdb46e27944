import { decimal } from '@vanround/domain';
import { memo } from 'react';

import { Badge } from '@/components/Badge';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import type { PricedLine } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';
import { DifferenceBadge } from '@/widgets/documents/DifferenceBadge';

import { ItemRow } from '../components/ItemRow';
import { RowQuantity } from '../components/RowQuantity';
import type { LineChanges } from '../useLineChanges';

interface Props {
  line: PricedLine;
  changes: LineChanges;
}

export const CountRow = memo(function CountRow({ line, changes }: Props) {
  const format = useFormat();
  const isCounted = line.countState === 'counted';

  return (
    <ItemRow
      name={line.name}
      details={
        <>
          <Text variant="caption" tone="third">
            Expected {format.quantity(line.inVan, line)}
          </Text>
          {isCounted && <DifferenceBadge line={line} />}
          {line.countState === 'countAgain' && <Badge tone="waiting" label="Count again" />}
        </>
      }
      onPress={() => changes.edit(line.id)}
    >
      {isCounted ? (
        <RowQuantity line={line} changes={changes} />
      ) : (
        <FirstCount line={line} changes={changes} />
      )}
    </ItemRow>
  );
});

function FirstCount({ line: { id, name, inVan }, changes }: Props) {
  return (
    <>
      {decimal(inVan).gte(0) && (
        <PillButton
          label="Same"
          accessibilityLabel={`Same as expected: ${name}`}
          onPress={() => changes.setQuantity(id, inVan)}
        />
      )}
      <PillButton
        label="Count"
        accessibilityLabel={`Count ${name}`}
        onPress={() => changes.edit(id)}
      />
    </>
  );
}
