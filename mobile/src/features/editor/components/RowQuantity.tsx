import { PillButton } from '@/components/PillButton';
import type { PricedLine } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';

import type { LineChanges } from '../useLineChanges';
import { LineStepper } from './LineStepper';

/** The quantity at the end of an `ItemRow`, where a weight leaves no room for a stepper. */
export function RowQuantity({ line, changes }: { line: PricedLine; changes: LineChanges }) {
  const format = useFormat();
  if (!line.weighted) return <LineStepper line={line} changes={changes} />;

  const weight = format.quantity(line.qty, line);
  return (
    <PillButton
      label={weight}
      accessibilityLabel={`Quantity of ${line.name}: ${weight}`}
      onPress={() => changes.edit(line.id)}
    />
  );
}
