import { and, count, eq, type SQLWrapper } from 'drizzle-orm';

import { countWhere } from '@/db/countWhere';
import type { Db } from '@/db/database';

import { outbox, type OutboxItem } from './tables';

type Subject = Pick<OutboxItem, 'entity' | 'entityId'>;

export function isAbout({ entity, entityId }: Subject) {
  return and(eq(outbox.entity, entity), eq(outbox.entityId, entityId));
}

/** For joining an entity's table to the item that the server refused. */
export function isFailedItemOf(entity: OutboxItem['entity'], id: SQLWrapper) {
  return and(eq(outbox.entity, entity), eq(outbox.entityId, id), eq(outbox.failed, true));
}

const entryColumns = {
  id: outbox.id,
  entity: outbox.entity,
  entityId: outbox.entityId,
  title: outbox.title,
  subtitle: outbox.subtitle,
  createdAt: outbox.createdAt,
  failed: outbox.failed,
  attempts: outbox.attempts,
  lastError: outbox.lastError,
};

/** An item as the rep sees it. */
export type OutboxEntry = Pick<OutboxItem, keyof typeof entryColumns>;

/** In sending order: everything, or only the items about one entity. */
export async function readOutbox(db: Db, subject?: Subject): Promise<OutboxEntry[]> {
  return db
    .select(entryColumns)
    .from(outbox)
    .where(subject && isAbout(subject))
    .orderBy(outbox.sequence);
}

/** `unsent` includes the failed items. */
export async function readOutboxCounts(db: Db): Promise<{ unsent: number; failed: number }> {
  const [counts] = await db
    .select({ unsent: count(), failed: countWhere(eq(outbox.failed, true)) })
    .from(outbox);
  return counts ?? { unsent: 0, failed: 0 };
}

export async function readUnsentIds(db: Db, entity: OutboxItem['entity']): Promise<Set<string>> {
  const rows = await db
    .select({ entityId: outbox.entityId })
    .from(outbox)
    .where(eq(outbox.entity, entity));
  return new Set(rows.map((row) => row.entityId));
}

export async function readNextToSend(db: Db): Promise<OutboxItem | null> {
  const [item] = await db
    .select()
    .from(outbox)
    .where(eq(outbox.failed, false))
    .orderBy(outbox.sequence)
    .limit(1);
  return item ?? null;
}
