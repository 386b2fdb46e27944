import type { SyncSet } from '@vanround/domain';
import { eq, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Db } from '@/db/database';

import { outbox } from '../outbox/tables';
import { cursors, unconfirmedRows } from './tables';

/**
 * Makes the set's next pull start from the beginning. The old rows, whose ids stand in `id`, stay
 * usable meanwhile, and those that it doesn't bring again are removed with its last page.
 */
export async function pullAfresh(tx: Db, name: SyncSet, id: SQLiteColumn): Promise<void> {
  await tx.delete(cursors).where(eq(cursors.dataSet, name));
  // The server can't be expected to name a row that is still on its way there.
  await tx.run(sql`
    insert or ignore into ${unconfirmedRows} select ${name}, ${id} from ${id.table}
    where ${id} not in (select ${outbox.entityId} from ${outbox})
  `);
}
