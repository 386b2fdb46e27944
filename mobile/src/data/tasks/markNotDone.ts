import { findReasonProblem } from '@vanround/domain';

import type { Store } from '@/data/store';

import { readTask } from './reads';
import { recordWork } from './recordWork';

interface NotDone {
  taskId: string;
  reason: string;
  reasonDetails?: string;
}

export function markNotDone(
  store: Store,
  { taskId, reason, reasonDetails = '' }: NotDone,
): Promise<'saved' | 'notOpen' | 'reasonMissing'> {
  return store.write(async (tx) => {
    const task = await readTask(tx, taskId);
    if (task?.state !== 'open') return 'notOpen';
    if (findReasonProblem({ reason, reasonDetails })) return 'reasonMissing';

    await recordWork(tx, store, task, {
      state: 'notDone',
      reason,
      reasonDetails: reasonDetails.trim() || null,
      finishedAt: store.clock.now().toISOString(),
    });
    return 'saved';
  });
}
