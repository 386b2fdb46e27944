import { erpProductSchema, pulledProductSchema, type ErpProduct } from '@vanround/domain';
import { sql } from 'drizzle-orm';

import { storeBatch, type PushedSet } from '../erp/batches';
import { hasFigure } from '../figures/values';
import { packagings } from '../packagings/tables';
import { isStockOf } from '../stock/service';
import { refuseSharedIds } from '../stock/sharedIds';
import { everyRep, type PulledSet } from '../sync/pages';
import { products } from './tables';

export const pulledProducts: PulledSet = {
  table: products,
  itemSchema: pulledProductSchema,
  computedFields: () => ({
    sku: sql`coalesce(${products.sku}, ${products.id})`,
    withdrawn: products.deleted,
  }),
  isVisibleTo: everyRep,
  isHeldBy: (rep) => hasFigure(rep.company, products.id, isStockOf(rep)),
};

export const pushedProducts: PushedSet<ErpProduct> = {
  table: products,
  itemSchema: erpProductSchema,
  example: {
    id: 'P-1',
    name: 'Cola 330 ml',
    netPrice: '0.99',
    costPrice: '0.60',
    vatRate: '23',
    barcodes: ['5901234123457'],
    categoryId: 'DRINKS',
  },
  references: [{ field: 'packagingId', tables: [packagings], noun: 'packaging' }],
  store: (company, batch) =>
    company.write(async (write) => {
      await refuseSharedIds(write, 'products', batch.items);
      return storeBatch(write, products, batch, 'products');
    }),
};
