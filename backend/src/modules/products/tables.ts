import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { exact, price } from '../../db/columns';
import { syncedColumns, syncedKeys } from '../sync/columns';

export const products = pgTable(
  'products',
  {
    ...syncedColumns(),
    name: text().notNull(),
    /** Null where the id serves as the SKU. */
    sku: text(),
    barcodes: jsonb().$type<string[]>().notNull().default([]),
    unit: text().notNull().default('pcs'),
    vatRate: exact().notNull(),
    netPrice: price().notNull(),
    costPrice: price().notNull().default('0'),
    weighted: boolean().notNull().default(false),
    scaleCode: text(),
    categoryId: text(),
    packagingId: text(),
  },
  syncedKeys,
);
