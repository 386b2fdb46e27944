import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import { conflict, invalid, notFound } from '../../refusals';
import type { Company, Write } from '../companies/company';
import { checkNoCopyReliesOn } from '../documents/countedGoods';
import { documents } from '../documents/tables';
import { acceptMovements, removeMovements } from '../figures/movements';
import { withIds } from '../sync/rows';
import { feed, type FeedRow } from './tables';

// A verdict can be repeated, but not changed.

export function acceptFeedItem(company: Company, id: number): Promise<void> {
  return company.write(async (write) => {
    const item = await readItem(write, id);
    if (item.status === 'rejected') throw conflict(`Item ${id} has already been rejected.`);
    await acceptWaiting(write, [id]);
  });
}

/** Accepts those of the items that have no verdict yet. */
export async function acceptWaiting(write: Write, ids: number[]): Promise<void> {
  await setStatus(write, ids, 'accepted');
  await acceptMovements(write, ids);
}

export function rejectFeedItem(company: Company, id: number, reason: string): Promise<void> {
  return company.write(async (write) => {
    const item = await readItem(write, id);
    if (item.kind !== 'document')
      throw invalid([{ path: [], message: 'Only a document can be rejected' }]);
    if (item.status === 'accepted') throw conflict(`Item ${id} has already been accepted.`);
    if (item.status === 'rejected') return;
    await checkNoCopyReliesOn(write, item.userId, item.entityId);

    await setStatus(write, [id], 'rejected');
    await removeMovements(write, id);
    await write.db
      .update(documents)
      .set({ state: 'rejected', rejectReason: reason, stamp: write.stamp })
      .where(withIds(write, documents, [item.entityId]));
    write.announce('documents', item.userId);
  });
}

async function readItem({ db, companyId }: Write, id: number): Promise<FeedRow> {
  const [item] = await db
    .select()
    .from(feed)
    .where(and(eq(feed.companyId, companyId), eq(feed.id, id)));
  if (!item) throw notFound(`The feed has no item ${id}.`);
  return item;
}

async function setStatus({ db, companyId }: Write, ids: number[], status: FeedRow['status']) {
  await db
    .update(feed)
    .set({ status })
    .where(and(eq(feed.companyId, companyId), isAnyOf(feed.id, ids), eq(feed.status, 'waiting')));
}
