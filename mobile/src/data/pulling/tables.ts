import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** How far each set has been pulled. */
export const cursors = sqliteTable('cursors', {
  dataSet: text().primaryKey(),
  since: text().notNull(),
  afterId: text().notNull(),
});

/** While a set is pulled afresh: the rows on the phone that the server hasn't named again yet. */
export const unconfirmedRows = sqliteTable(
  'unconfirmedRows',
  { dataSet: text().notNull(), id: text().notNull() },
  (table) => [primaryKey({ columns: [table.dataSet, table.id] })],
);
