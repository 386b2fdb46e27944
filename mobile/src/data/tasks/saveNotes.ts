import type { Store } from '@/data/store';

import { readTask } from './reads';
import { recordWork } from './recordWork';

export function saveNotes(
  store: Store,
  { taskId, notes }: { taskId: string; notes: string },
): Promise<'saved' | 'notOpen'> {
  return store.write(async (tx) => {
    const task = await readTask(tx, taskId);
    if (task?.state !== 'open') return 'notOpen';

    await recordWork(tx, store, task, { notes });
    return 'saved';
  });
}
