import type { Movement } from '@vanround/domain';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * This phone's movements that the stored figures don't include yet. A movement is deleted in the
 * transaction that stores a figure which includes it, so a figure is always its row plus these.
 */
export const movements = sqliteTable(
  'movements',
  {
    figure: text().$type<Movement['figure']>().notNull(),
    ownerId: text().notNull(),
    itemId: text().notNull(),
    /** The outbox item that carries it. The movement outlives the item. */
    sourceId: text().notNull(),
    /** That item's sequence number. Null while it has failed: the server has skipped that number. */
    sequence: integer(),
    change: text().notNull(),
    isCount: integer({ mode: 'boolean' }).notNull(),
    opens: text({ mode: 'json' }).$type<NonNullable<Movement['opens']>>(),
  },
  (table) => [
    primaryKey({ columns: [table.figure, table.ownerId, table.itemId, table.sourceId] }),
    index('movementsBySource').on(table.sourceId),
  ],
);
