import type { TaskTally } from '@vanround/domain';

import { ProgressBar } from '@/components/ProgressBar';

export function TallyBar({ tally }: { tally: TaskTally }) {
  return (
    <ProgressBar
      label={`${tally.done} done, ${tally.notDone} not done, ${tally.open} open`}
      total={tally.all}
      parts={[
        { value: tally.done, tone: 'good' },
        { value: tally.notDone, tone: 'bad' },
      ]}
    />
  );
}
