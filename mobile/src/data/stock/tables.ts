import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The server's figures. `reads.ts` adds this phone's movements to them. */
export const stockLevels = sqliteTable(
  'stockLevels',
  {
    warehouseId: text().notNull(),
    productId: text().notNull(),
    qty: text().notNull(),
    refreshedAt: text().notNull(),
    appliedThrough: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.warehouseId, table.productId] })],
);
