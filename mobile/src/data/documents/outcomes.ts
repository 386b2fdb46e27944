import { and, eq } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { documents } from './tables';

export async function markDocumentSent(tx: Db, id: string): Promise<void> {
  // After a lost reply, the ERP's rejection can arrive before the repeat is acknowledged.
  const isStillQueued = and(eq(documents.id, id), eq(documents.state, 'queued'));
  await tx.update(documents).set({ state: 'sent' }).where(isStillQueued);
}

export async function markDocumentRejected(
  tx: Db,
  id: string,
  rejectReason: string,
): Promise<void> {
  await tx.update(documents).set({ state: 'rejected', rejectReason }).where(eq(documents.id, id));
}
