import { eq } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { cashEntries } from './tables';

export async function markCashSent(tx: Db, id: string): Promise<void> {
  await tx.update(cashEntries).set({ state: 'sent' }).where(eq(cashEntries.id, id));
}

export async function markCashDiscarded(tx: Db, id: string): Promise<void> {
  await tx.update(cashEntries).set({ state: 'discarded' }).where(eq(cashEntries.id, id));
}
