import type { SyncCursor } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { isOneOf, upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import type { Store } from '../store';
import type { DataSet, PulledPage } from './dataSet';
import { isSameCursor, readCursor } from './reads';
import { cursors, unconfirmedRows } from './tables';

/**
 * Stores the page that follows `cursor`. The cursor moves in the same transaction as the rows, so
 * a kill can't skip a page.
 */
export function savePage(
  store: Store,
  set: DataSet,
  cursor: SyncCursor | null,
  page: PulledPage,
): Promise<void> {
  return store.write(async (tx) => {
    // A pull afresh was asked for while this page was on its way.
    if (!isSameCursor(cursor, await readCursor(tx, set.name))) return;

    const gone = [...page.deleted, ...(await takeRowsLeftBehind(tx, set, page))];
    if (gone.length > 0) await set.remove(tx, gone);
    if (page.items.length > 0) await page.saveItems(tx);
    await upsertRows(tx, cursors, [{ dataSet: set.name, ...page.next }]);
  });
}

/** Ticks off the rows that a pull afresh has brought again. With its last page, returns the rest. */
async function takeRowsLeftBehind(tx: Db, set: DataSet, page: PulledPage): Promise<string[]> {
  const isOfSet = eq(unconfirmedRows.dataSet, set.name);
  if ((await tx.$count(unconfirmedRows, isOfSet)) === 0) return [];

  const ids = page.items.map((item) => item.id);
  await tx.delete(unconfirmedRows).where(and(isOfSet, isOneOf(unconfirmedRows.id, ids)));
  if (page.hasMore) return [];

  const rest = await tx.delete(unconfirmedRows).where(isOfSet).returning();
  return rest.map((row) => row.id);
}
