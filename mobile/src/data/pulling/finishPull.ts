import type { SyncSet } from '@vanround/domain';
import { inArray } from 'drizzle-orm';

import { installation } from '../account/tables';
import type { Store } from '../store';
import { cursors } from './tables';

interface FinishedPull {
  lastSyncAt?: string;
  stockRefreshedAt?: string;
  /** The company's latest change before the pull began, if the pull asked for it. */
  changedAt?: string;
  setsWithoutNews: SyncSet[];
}

/** Stores the times and the cursors of quiet sets in one commit: screens re-read after each. */
export async function finishPull(
  store: Store,
  { changedAt, setsWithoutNews, ...times }: FinishedPull,
): Promise<void> {
  if (!times.lastSyncAt && !times.stockRefreshedAt) return;

  await store.write(async (tx) => {
    await tx.update(installation).set(times);
    if (changedAt && setsWithoutNews.length > 0) {
      await tx
        .update(cursors)
        .set({ since: changedAt })
        .where(inArray(cursors.dataSet, setsWithoutNews));
    }
  });
}
