import type {
  Approval,
  Buyer,
  DocumentLine,
  DocumentType,
  PaymentMethod,
  PriceMode,
  RegisteredDocument,
} from '@vanround/domain';
import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Registered documents. Each holds its own copy of the buyer and the lines, which never change. */
export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    number: text().notNull(),
    type: text().$type<DocumentType>().notNull(),
    state: text().$type<RegisteredDocument['state']>().notNull(),
    rejectReason: text(),
    /** After a rejection, the rep has confirmed that the goods and the money went back. */
    undone: integer({ mode: 'boolean' }).notNull().default(false),
    /** Registered on this phone, so its row was inserted in the order of registering. */
    madeHere: integer({ mode: 'boolean' }).notNull().default(false),
    customerId: text(),
    buyer: text({ mode: 'json' }).$type<Buyer>(),
    warehouseId: text().notNull(),
    otherWarehouseId: text(),
    priceMode: text().$type<PriceMode>().notNull(),
    paymentMethod: text().$type<PaymentMethod>().notNull(),
    fiscalised: integer({ mode: 'boolean' }).notNull(),
    stockUnverified: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    issueDate: text().notNull(),
    dueDate: text(),
    deliveryDate: text(),
    correctsDocumentId: text(),
    correctsNumber: text(),
    replacesDocumentId: text(),
    sourceDocumentIds: text({ mode: 'json' }).$type<string[]>(),
    creditedBefore: text(),
    totalNet: text().notNull(),
    totalVat: text().notNull(),
    totalGross: text().notNull(),
    /** The number and the buyer's name, without case or accents. */
    searchText: text().notNull(),
    note: text().notNull(),
    approvals: text({ mode: 'json' }).$type<Approval[]>().notNull(),
    // Last, because SQLite has to read through a long value to reach the columns after it.
    lines: text({ mode: 'json' }).$type<DocumentLine[]>().notNull(),
  },
  (table) => [
    // Lists filter and count inside these three, without reading the rows and their lines.
    index('documentsByDate').on(
      table.issueDate,
      table.createdAt,
      table.number,
      table.type,
      table.searchText,
    ),
    index('documentsByState').on(
      table.state,
      table.issueDate,
      table.createdAt,
      table.number,
      table.type,
      table.searchText,
    ),
    index('documentsByPayment').on(
      table.paymentMethod,
      table.issueDate,
      table.createdAt,
      table.type,
      table.state,
    ),
    index('documentsByCustomer').on(table.customerId, table.issueDate, table.createdAt),
    index('documentsWithSources')
      .on(table.sourceDocumentIds)
      .where(isNotNull(table.sourceDocumentIds)),
    index('documentsBySale').on(table.correctsDocumentId),
    index('documentsByReplaced').on(table.replacesDocumentId),
  ],
);
