import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const numberSeries = sqliteTable('numberSeries', {
  type: text().primaryKey(),
  prefix: text().notNull(),
  next: integer().notNull(),
});
