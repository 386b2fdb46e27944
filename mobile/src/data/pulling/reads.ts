import type { SyncCursor, SyncSet } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { cursors } from './tables';

export async function readCursor(db: Db, name: SyncSet): Promise<SyncCursor | null> {
  const [cursor] = await db
    .select({ since: cursors.since, afterId: cursors.afterId })
    .from(cursors)
    .where(eq(cursors.dataSet, name));
  return cursor ?? null;
}

export function isSameCursor(a: SyncCursor | null, b: SyncCursor | null): boolean {
  return a?.since === b?.since && a?.afterId === b?.afterId;
}

/** The sets that have been pulled up to the company's latest change, and so have no news. */
export async function readSetsPulledTo(db: Db, changedAt: string): Promise<string[]> {
  const rows = await db
    .select()
    .from(cursors)
    .where(and(eq(cursors.since, changedAt), eq(cursors.afterId, '')));
  return rows.map((row) => row.dataSet);
}
