import type { Promotion } from '@vanround/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const promotions = sqliteTable('promotions', {
  id: text().primaryKey(),
  name: text().notNull(),
  requiredItems: text({ mode: 'json' }).$type<Promotion['requiredItems']>().notNull(),
  rewardType: text().$type<Promotion['rewardType']>().notNull(),
  rewardValue: text().notNull(),
  rewardProductId: text(),
  validFrom: text().notNull(),
  validTo: text().notNull(),
});
