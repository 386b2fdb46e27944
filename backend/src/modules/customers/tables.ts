import type { OpenItem } from '@vanround/domain';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { amount } from '../../db/columns';
import { syncedColumns, syncedKeys } from '../sync/columns';
import { formerViewersColumn } from '../sync/viewers';

export const customers = pgTable(
  'customers',
  {
    ...syncedColumns(),
    name: text().notNull(),
    taxId: text(),
    address: text().notNull().default(''),
    contactName: text(),
    phone: text(),
    email: text(),
    routeDay: integer(),
    creditLimit: amount().notNull().default('0'),
    paymentDays: integer().notNull().default(0),
    rebateGroupId: text(),
    userId: text(),
    departmentId: text(),
    formerViewers: formerViewersColumn(),
    // Copies of the customer's figures, so that a page of customers is one plain read.
    balance: amount().notNull().default('0'),
    openItems: jsonb().$type<OpenItem[]>().notNull().default([]),
    packagingBalance: jsonb().$type<Record<string, number>>().notNull().default({}),
  },
  syncedKeys,
);

export type CustomerRow = typeof customers.$inferSelect;
