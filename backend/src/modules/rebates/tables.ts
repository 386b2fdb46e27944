import { pgTable, text } from 'drizzle-orm/pg-core';

import { exact } from '../../db/columns';
import { syncedColumns, syncedKeys } from '../sync/columns';

export const rebateRules = pgTable(
  'rebate_rules',
  {
    ...syncedColumns(),
    rebateGroupId: text().notNull(),
    productId: text(),
    categoryId: text(),
    percent: exact().notNull(),
  },
  syncedKeys,
);
