import { decimal } from '@vanround/domain';

import { Stepper } from '@/components/Stepper';
import type { PricedLine } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';

import type { LineChanges } from '../useLineChanges';

interface Props {
  line: PricedLine;
  changes: LineChanges;
}

export function LineStepper({ line, changes }: Props) {
  const format = useFormat();

  return (
    <Stepper
      subject={line.name}
      value={format.quantity(line.qty, line)}
      isAtLast={!line.countState && decimal(line.qty).lte(1)}
      onStep={(by) => changes.step(line.id, by)}
      onPressValue={() => changes.edit(line.id)}
    />
  );
}
