import { eq, getTableColumns } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { isFailedItemOf } from '../outbox/reads';
import { outbox } from '../outbox/tables';
import { cashEntries } from './tables';

export type StoredCashEntry = typeof cashEntries.$inferSelect & { sendError: string | null };

export async function readCashEntry(db: Db, id: string): Promise<StoredCashEntry | null> {
  const [entry] = await db
    .select({ ...getTableColumns(cashEntries), sendError: outbox.lastError })
    .from(cashEntries)
    .leftJoin(outbox, isFailedItemOf('cash', cashEntries.id))
    .where(eq(cashEntries.id, id));
  return entry ?? null;
}
