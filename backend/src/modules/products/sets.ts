import { erpProductSchema, productSchema, type ErpProduct } from '@vanround/domain';
import { sql } from 'drizzle-orm';

import { storeBatch, type PushedSet } from '../erp/batches';
import { packagings } from '../packagings/tables';
import { refuseSharedIds } from '../stock/sharedIds';
import { everyRep, type PulledSet } from '../sync/pages';
import { products } from './tables';

export const pulledProducts: PulledSet = {
  table: products,
  itemSchema: productSchema,
  computedFields: () => ({ sku: sql`coalesce(${products.sku}, ${products.id})` }),
  isVisibleTo: everyRep,
};

export const pushedProducts: PushedSet<ErpProduct> = {
  itemSchema: erpProductSchema,
  references: [{ field: 'packagingId', tables: [packagings], noun: 'packaging' }],
  store: (company, batch) =>
    company.write(async (write) => {
      await refuseSharedIds(write, batch.items, packagings, 'packaging');
      return storeBatch(write, products, batch, 'products');
    }),
};
