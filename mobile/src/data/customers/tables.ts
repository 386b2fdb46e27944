import type { OpenItem } from '@vanround/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const customers = sqliteTable(
  'customers',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    taxId: text(),
    address: text().notNull(),
    contactName: text(),
    phone: text(),
    email: text(),
    routeDay: integer(),
    creditLimit: text().notNull(),
    /** The server's figures. `reads.ts` adds this phone's movements to them. */
    balance: text().notNull(),
    openItems: text({ mode: 'json' }).$type<OpenItem[]>().notNull(),
    packagingBalance: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
    appliedThrough: integer().notNull(),
    paymentDays: integer().notNull(),
    rebateGroupId: text(),
    /** The name without case or accents. Lists sort by it too, so Łódź stands under L. */
    searchText: text().notNull(),
    searchTaxId: text().notNull(),
  },
  (table) => [index('customersByName').on(table.searchText)],
);
