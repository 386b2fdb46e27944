import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const rebateRules = sqliteTable(
  'rebateRules',
  {
    id: text().primaryKey(),
    rebateGroupId: text().notNull(),
    productId: text(),
    categoryId: text(),
    percent: text().notNull(),
  },
  (table) => [
    index('rebateRulesByGroup').on(table.rebateGroupId, table.productId, table.categoryId),
  ],
);
