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
