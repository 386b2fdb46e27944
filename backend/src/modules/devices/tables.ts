import { pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';

import { companyIdColumn } from '../companies/tables';

/** One row per local database: a rep who reinstalls the app is a new device. */
export const devices = pgTable(
  'devices',
  {
    companyId: companyIdColumn(),
    userId: text().notNull(),
    id: text().notNull(),
    seriesCode: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.userId, table.id] }),
    unique().on(table.companyId, table.seriesCode),
  ],
);
