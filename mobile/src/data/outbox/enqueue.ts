import type { Movement } from '@vanround/domain';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { addMovements } from '../figures/movements';
import { isAbout } from './reads';
import { outbox, type OutboxItem } from './tables';

/** How long after the last keystroke or tick an edit is sent. */
export const EDIT_PAUSE_MS = 3_000;

export type NewOutboxItem = Pick<
  OutboxItem,
  'id' | 'entity' | 'entityId' | 'path' | 'body' | 'title' | 'subtitle'
>;

/** Lets paused edits go, so that nothing behind them has to wait. */
async function endPauses(tx: Db): Promise<void> {
  await tx.update(outbox).set({ pausedUntil: null }).where(isNotNull(outbox.pausedUntil));
}

/** Queues something new, to be posted at once. Its movements count in the figures from now on. */
export async function enqueue(
  tx: Db,
  item: NewOutboxItem,
  now: Date,
  movements: readonly Movement[] = [],
): Promise<void> {
  await endPauses(tx);
  const [queued] = await tx
    .insert(outbox)
    .values({ ...item, method: 'POST', createdAt: now.toISOString() })
    .returning({ sequence: outbox.sequence });
  if (queued) await addMovements(tx, item.id, queued.sequence, movements);
}

/**
 * Queues a PATCH. It replaces an edit of the same entity that failed or hasn't been tried, so its
 * body must hold every field that the rep owns. An untried edit keeps its place in the queue.
 */
export async function enqueueEdit(
  tx: Db,
  item: NewOutboxItem,
  now: Date,
  send: 'atOnce' | 'afterPause',
): Promise<void> {
  const isEarlierEdit = and(isAbout(item), eq(outbox.method, 'PATCH'));
  const edit = { ...item, pausedUntil: now.getTime() + EDIT_PAUSE_MS };

  await tx.delete(outbox).where(and(isEarlierEdit, eq(outbox.failed, true)));
  const merged = await tx
    .update(outbox)
    .set(edit)
    .where(and(isEarlierEdit, eq(outbox.tried, false)))
    .returning({ sequence: outbox.sequence });
  if (merged.length === 0) {
    await tx.insert(outbox).values({ ...edit, method: 'PATCH', createdAt: now.toISOString() });
  }
  if (send === 'atOnce') await endPauses(tx);
}
