import { OTHER_REASON } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { markNotDone } from '@/data/tasks/markNotDone';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import type { Visit } from '../useVisit';

const NO_LONGER_NEEDED = {
  reason: OTHER_REASON,
  reasonDetails: 'The original task was done after all',
};

/** Offers to close the follow-up of a task that was reopened and then done. */
export function SpareFollowUp({ visit: { task, followUps } }: { visit: Visit }) {
  const store = useStore();
  const close = useAction((taskId: string) => markNotDone(store, { taskId, ...NO_LONGER_NEEDED }));

  const spare = followUps.find((followUp) => followUp.state === 'open');
  if (task.state !== 'done' || !spare) return null;
  return (
    <Banner
      tone="waiting"
      icon="calendar"
      message="This task is done, but its follow-up is still open."
      action={{ label: 'Close it', onPress: () => close.run(spare.id) }}
    />
  );
}
