import type { RegisteredDocument } from '@vanround/domain';
import { boolean, date, index, json, pgTable, text } from 'drizzle-orm/pg-core';

import { amount, instant } from '../../db/columns';
import { syncedColumns, syncedKey } from '../sync/columns';

export const documents = pgTable(
  'documents',
  {
    ...syncedColumns(),
    userId: text().notNull(),
    number: text().notNull(),
    type: text().$type<RegisteredDocument['type']>().notNull(),
    state: text().$type<RegisteredDocument['state']>().notNull(),
    rejectReason: text(),
    undone: boolean().notNull(),
    customerId: text(),
    buyer: json().$type<RegisteredDocument['buyer']>(),
    warehouseId: text().notNull(),
    otherWarehouseId: text(),
    priceMode: text().$type<RegisteredDocument['priceMode']>().notNull(),
    paymentMethod: text().$type<RegisteredDocument['paymentMethod']>().notNull(),
    note: text().notNull(),
    createdAt: instant().notNull(),
    issueDate: date().notNull(),
    dueDate: date(),
    deliveryDate: date(),
    correctsDocumentId: text(),
    correctsNumber: text(),
    replacesDocumentId: text(),
    creditedBefore: amount(),
    sourceDocumentIds: json().$type<string[]>(),
    fiscalised: boolean().notNull(),
    stockUnverified: boolean().notNull(),
    approvals: json().$type<RegisteredDocument['approvals']>().notNull(),
    totalNet: amount().notNull(),
    totalVat: amount().notNull(),
    totalGross: amount().notNull(),
    /** They never change, and are only ever read with their document. */
    lines: json().$type<RegisteredDocument['lines']>().notNull(),
  },
  (table) => [
    syncedKey(table),
    index().on(table.userId, table.companyId, table.stamp, table.id),
    index().on(table.number, table.companyId),
  ],
);
