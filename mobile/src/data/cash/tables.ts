import type { CashDirection, CashEntry, Settlement } from '@vanround/domain';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const cashEntries = sqliteTable(
  'cashEntries',
  {
    id: text().primaryKey(),
    number: text(),
    /** A discarded entry keeps its number and counts in no figure. The server never had it. */
    state: text().$type<CashEntry['state'] | 'discarded'>().notNull(),
    direction: text().$type<CashDirection>().notNull(),
    amount: text().notNull(),
    customerId: text(),
    customerName: text(),
    payerText: text(),
    createdAt: text().notNull(),
    issueDate: text().notNull(),
    note: text().notNull(),
    settlements: text({ mode: 'json' }).$type<Settlement[]>().notNull(),
  },
  (table) => [index('cashEntriesByDate').on(table.issueDate, table.createdAt)],
);
