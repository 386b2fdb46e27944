import { pgTable, text } from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/columns';

export const warehouses = pgTable(
  'warehouses',
  { ...syncedColumns(), name: text().notNull() },
  syncedKeys,
);
