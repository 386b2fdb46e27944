import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    /** The van holds packaging like goods, so it shares this table. Its price is its deposit. */
    isPackaging: integer({ mode: 'boolean' }).notNull().default(false),
    /** The office has deleted it, but some may still be in the van or at a customer. */
    withdrawn: integer({ mode: 'boolean' }).notNull(),
    name: text().notNull(),
    sku: text().notNull(),
    unit: text().notNull(),
    vatRate: text().notNull(),
    netPrice: text().notNull(),
    costPrice: text().notNull(),
    weighted: integer({ mode: 'boolean' }).notNull(),
    /** The five digits that stand for it in a weighted barcode. */
    scaleCode: text(),
    categoryId: text(),
    packagingId: text(),
    /** Name, SKU and barcodes, without case or accents. Lists sort by it too. */
    searchText: text().notNull(),
  },
  (table) => [
    index('productsByName').on(table.searchText),
    index('packagingByName')
      .on(table.searchText)
      .where(sql`${table.isPackaging}`),
    index('productsByScaleCode').on(table.scaleCode).where(isNotNull(table.scaleCode)),
  ],
);

export type StoredProduct = typeof products.$inferSelect;

export const barcodes = sqliteTable(
  'barcodes',
  { productId: text().notNull(), code: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.productId, table.code] }),
    index('barcodesByCode').on(table.code),
  ],
);
