import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  userId: text().notNull(),
  name: text().notNull(),
  note: text().notNull(),
  startDate: text().notNull(),
  endDate: text().notNull(),
});
