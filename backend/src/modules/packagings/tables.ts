import { pgTable, text } from 'drizzle-orm/pg-core';

import { price } from '../../db/columns';
import { syncedColumns, syncedKeys } from '../sync/columns';

export const packagings = pgTable(
  'packagings',
  { ...syncedColumns(), name: text().notNull(), depositNet: price().notNull().default('0') },
  syncedKeys,
);
