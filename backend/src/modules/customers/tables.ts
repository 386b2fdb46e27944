import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { amount } from '../../db/sql';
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
    balance: amount().notNull().default('0'),
    paymentDays: integer().notNull().default(0),
    rebateGroupId: text(),
    userId: text(),
    departmentId: text(),
    formerViewers: formerViewersColumn(),
  },
  syncedKeys,
);
