import { withStepToggled } from '@vanround/domain';

import type { Store } from '@/data/store';

import { readTask } from './reads';
import { recordWork } from './recordWork';

export function toggleStep(
  store: Store,
  { taskId, stepId }: { taskId: string; stepId: string },
): Promise<'saved' | 'notOpen'> {
  return store.write(async (tx) => {
    const task = await readTask(tx, taskId);
    if (task?.state !== 'open') return 'notOpen';

    const checklist = withStepToggled(task.checklist, stepId, store.clock.now());
    await recordWork(tx, store, task, { checklist });
    return 'saved';
  });
}
