import { describeReason, type Task } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

/** When a task was finished and, if it was not done, why. */
export function OutcomeBanner({ task }: { task: Task }) {
  const today = useToday();
  const format = useFormat();

  function withTime(outcome: string): string {
    if (!task.finishedAt) return outcome;
    const date = format.dateOf(task.finishedAt);
    const day = date === today ? 'today' : `on ${format.shortDay(date)}`;
    return `${outcome} ${day} at ${format.time(task.finishedAt)}`;
  }

  if (task.state === 'done') {
    return <Banner tone="good" icon="circle-check" message={withTime('Done')} />;
  }
  return (
    <Banner
      tone="bad"
      icon="circle-x"
      title={describeReason(task)}
      message={withTime('Marked not done')}
    />
  );
}
