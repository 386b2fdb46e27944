import { calendarIn, canReopen } from '@vanround/domain';

import { readAccount } from '@/data/account/reads';
import type { Store } from '@/data/store';

import { readTask } from './reads';
import { recordWork } from './recordWork';

export function reopenTask(store: Store, taskId: string): Promise<'saved' | 'notFinishedToday'> {
  return store.write(async (tx) => {
    const { company } = await readAccount(tx);
    const calendar = calendarIn(company.timeZone);
    const today = calendar.dateOf(store.clock.now());
    const task = await readTask(tx, taskId);
    if (!task || !canReopen(task, today, calendar)) return 'notFinishedToday';

    await recordWork(tx, store, task, {
      state: 'open',
      reason: null,
      reasonDetails: null,
      finishedAt: null,
    });
    return 'saved';
  });
}
