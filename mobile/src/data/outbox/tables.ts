import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What the office doesn't have yet. An item is deleted once the server acknowledges it. */
export const outbox = sqliteTable(
  'outbox',
  {
    /** The sending order. AUTOINCREMENT keeps it rising after the table has been emptied. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    entity: text({ enum: ['document', 'undoing', 'fiscalisation', 'cash', 'task'] }).notNull(),
    entityId: text().notNull(),
    method: text({ enum: ['POST', 'PATCH'] }).notNull(),
    path: text().notNull(),
    body: text({ mode: 'json' }).notNull(),
    title: text().notNull(),
    subtitle: text().notNull(),
    createdAt: text().notNull(),
    /** Set while the rep may still be typing. */
    pausedUntil: integer(),
    /** The server may have it, so the body must not change. */
    tried: integer({ mode: 'boolean' }).notNull().default(false),
    /** The server refused it, and it waits for the rep's Retry. */
    failed: integer({ mode: 'boolean' }).notNull().default(false),
    attempts: integer().notNull().default(0),
    lastError: text(),
  },
  (table) => [index('outboxByEntity').on(table.entity, table.entityId)],
);

export type OutboxItem = typeof outbox.$inferSelect;
