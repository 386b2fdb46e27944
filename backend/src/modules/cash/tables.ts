import type { CashEntry } from '@vanround/domain';
import { date, index, json, pgTable, text } from 'drizzle-orm/pg-core';

import { amount, instant } from '../../db/columns';
import { syncedColumns, syncedKey } from '../sync/columns';

export const cashEntries = pgTable(
  'cash_entries',
  {
    ...syncedColumns(),
    userId: text().notNull(),
    number: text(),
    direction: text().$type<CashEntry['direction']>().notNull(),
    amount: amount().notNull(),
    customerId: text(),
    customerName: text(),
    payerText: text(),
    note: text().notNull(),
    createdAt: instant().notNull(),
    issueDate: date().notNull(),
    settledDocumentIds: json().$type<string[]>().notNull(),
    settlements: json().$type<CashEntry['settlements']>().notNull(),
  },
  (table) => [syncedKey(table), index().on(table.userId, table.companyId, table.stamp, table.id)],
);
