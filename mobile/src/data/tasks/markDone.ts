import { missingSteps } from '@vanround/domain';

import type { Store } from '@/data/store';

import { readTask } from './reads';
import { recordWork } from './recordWork';

export function markDone(
  store: Store,
  taskId: string,
): Promise<'saved' | 'notOpen' | 'stepsMissing'> {
  return store.write(async (tx) => {
    const task = await readTask(tx, taskId);
    if (task?.state !== 'open') return 'notOpen';
    if (missingSteps(task.checklist).length > 0) return 'stepsMissing';

    const finishedAt = store.clock.now().toISOString();
    await recordWork(tx, store, task, { state: 'done', finishedAt });
    return 'saved';
  });
}
