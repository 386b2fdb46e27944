import { findReasonProblem, followUpFor, type CalendarDate } from '@vanround/domain';

import type { Store } from '@/data/store';

import { addTask } from './createTask';
import { readTask } from './reads';
import { recordWork } from './recordWork';

interface NotDone {
  taskId: string;
  reason: string;
  reasonDetails?: string;
  followUpOn?: CalendarDate | null;
}

export function markNotDone(
  store: Store,
  { taskId, reason, reasonDetails = '', followUpOn }: NotDone,
): Promise<'saved' | 'notOpen' | 'reasonMissing'> {
  return store.write(async (tx) => {
    const task = await readTask(tx, taskId);
    if (task?.state !== 'open') return 'notOpen';
    if (findReasonProblem({ reason, reasonDetails })) return 'reasonMissing';

    const now = store.clock.now();
    await recordWork(tx, store, task, {
      state: 'notDone',
      reason,
      reasonDetails: reasonDetails.trim() || null,
      finishedAt: now.toISOString(),
    });
    if (followUpOn) await addTask(tx, followUpFor(task, store.newId(), followUpOn), now);
    return 'saved';
  });
}
