import type {
  Approval,
  Buyer,
  CountState,
  DocumentType,
  LineTerms,
  PaymentMethod,
  PriceMode,
  Promotion,
} from '@vanround/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** All that sets the price of one product, for one customer on one day. */
export interface Quote {
  terms: LineTerms;
  /** The running promotions that list the product first. */
  promotions: Promotion[];
  /** What those promotions give away. */
  gifts: LineTerms[];
}

/** What the rep has chosen so far. Prices are not stored: every read works them out afresh. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  type: text().$type<DocumentType>().notNull(),
  customerId: text(),
  /** A one-off buyer, or the buyer on the document that this one returns from or replaces. */
  buyer: text({ mode: 'json' }).$type<Buyer>(),
  priceMode: text().$type<PriceMode>().notNull(),
  paymentMethod: text().$type<PaymentMethod>().notNull(),
  note: text().notNull().default(''),
  deliveryDate: text(),
  otherWarehouseId: text(),
  correctsDocumentId: text(),
  replacesDocumentId: text(),
  sourceDocumentIds: text({ mode: 'json' }).$type<string[]>(),
  approvals: text({ mode: 'json' }).$type<Approval[]>().notNull().default([]),
  createdAt: text().notNull(),
});

export const draftLines = sqliteTable(
  'draftLines',
  {
    /** Keeps the lines in the order in which they were added. */
    position: integer().primaryKey(),
    id: text().notNull().unique(),
    draftId: text()
      .notNull()
      .references(() => drafts.id, { onDelete: 'cascade' }),
    productId: text().notNull(),
    qty: text().notNull(),
    discountPct: text().notNull(),
    /** Null on anything but a count. */
    countState: text().$type<CountState>(),
    /** The line of an earlier document whose price this one keeps. */
    originLineId: text(),
    /** What the rep was shown, kept only to tell them when a sync has changed it. */
    seenQuote: text({ mode: 'json' }).$type<Quote>().notNull(),
  },
  (table) => [index('draftLinesByProduct').on(table.draftId, table.productId)],
);

export type DraftHeader = typeof drafts.$inferSelect;
export type StoredLine = typeof draftLines.$inferSelect;
export type NewLine = Omit<StoredLine, 'position'>;
