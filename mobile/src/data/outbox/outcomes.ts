import { and, eq, gt } from 'drizzle-orm';

import type { Store } from '../store';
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

export async function markSent(store: Store, item: OutboxItem): Promise<void> {
  await store.write((tx) => tx.delete(outbox).where(isItem(item)));
}

/** Returns how many attempts the item has now had. */
export async function markUnanswered(store: Store, item: OutboxItem, lastError: string) {
  const attempts = item.attempts + 1;
  await store.write((tx) => tx.update(outbox).set({ attempts, lastError }).where(isItem(item)));
  return attempts;
}

/** Keeps the item as failed, unless it is an edit that a newer one has replaced meanwhile. */
export function markRefused(store: Store, item: OutboxItem, reason: string): Promise<void> {
  return store.write(async (tx) => {
    const isNewer = and(isAbout(item), gt(outbox.sequence, item.sequence));
    if (item.method === 'PATCH' && (await tx.$count(outbox, isNewer)) > 0) {
      await tx.delete(outbox).where(isItem(item));
      return;
    }
    await tx
      .update(outbox)
      .set({ failed: true, attempts: item.attempts + 1, lastError: reason })
      .where(isItem(item));
  });
}
