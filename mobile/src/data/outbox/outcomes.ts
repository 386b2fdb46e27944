import { and, eq, gt } from 'drizzle-orm';

import type { RefusedError } from '@/api/errors';
import type { Db } from '@/db/database';

import { cancelMovements, carriesCount, renumberMovements } from '../figures/movements';
import type { Store } from '../store';
import { ENTITY_OUTCOMES } from './entityOutcomes';
import { isAbout, readNextToSend } from './reads';
import { outbox, type OutboxItem } from './tables';

function isItem(item: OutboxItem) {
  return eq(outbox.sequence, item.sequence);
}

/** Reads and marks in one transaction, so no edit can merge into the item in between. */
export function markNextAsTried(store: Store): Promise<OutboxItem | null> {
  return store.write(async (tx) => {
    const item = await readNextToSend(tx);
    if (item && !item.tried) {
      await tx.update(outbox).set({ tried: true, pausedUntil: null }).where(isItem(item));
    }
    return item;
  });
}

export function markSent(store: Store, item: OutboxItem): Promise<void> {
  return store.write(async (tx) => {
    await tx.delete(outbox).where(isItem(item));
    await ENTITY_OUTCOMES[item.entity].sent?.(tx, item.entityId);
  });
}

/** Returns how many attempts the item has now had. */
export async function markUnanswered(store: Store, item: OutboxItem, lastError: string) {
  const attempts = item.attempts + 1;
  await store.write((tx) => tx.update(outbox).set({ attempts, lastError }).where(isItem(item)));
  return attempts;
}

async function isReplacedEdit(tx: Db, item: OutboxItem): Promise<boolean> {
  const isNewer = and(isAbout(item), gt(outbox.sequence, item.sequence));
  return item.method === 'PATCH' && (await tx.$count(outbox, isNewer)) > 0;
}

/** Keeps the item as failed, unless its entity is rejected or a newer edit has replaced it. */
export function markRefused(store: Store, item: OutboxItem, refusal: RefusedError): Promise<void> {
  const { rejected } = ENTITY_OUTCOMES[item.entity];

  return store.write(async (tx) => {
    // A count can't wait for a Retry: taken late, it would wipe out the sales made since.
    if (rejected && (refusal.status === 422 || (await carriesCount(tx, item.id)))) {
      await tx.delete(outbox).where(isItem(item));
      await cancelMovements(tx, [item.id]);
      await rejected(tx, item.entityId, refusal.message);
    } else if (await isReplacedEdit(tx, item)) {
      await tx.delete(outbox).where(isItem(item));
    } else {
      const failure = { failed: true, attempts: item.attempts + 1, lastError: refusal.message };
      await tx.update(outbox).set(failure).where(isItem(item));
      await renumberMovements(tx, item.id, null);
    }
  });
}
