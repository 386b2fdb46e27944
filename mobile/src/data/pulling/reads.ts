import type { SyncCursor, SyncSet } from '@vanround/domain';
import { eq } from 'drizzle-orm';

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
