import { erpPackagingSchema, packagingSchema, type ErpPackaging } from '@vanround/domain';

import { storeBatch, type PushedSet } from '../erp/batches';
import { products } from '../products/tables';
import { refuseSharedIds } from '../stock/sharedIds';
import { everyRep, type PulledSet } from '../sync/pages';
import { packagings } from './tables';

export const pulledPackagings: PulledSet = {
  table: packagings,
  itemSchema: packagingSchema,
  isVisibleTo: everyRep,
};

export const pushedPackagings: PushedSet<ErpPackaging> = {
  itemSchema: erpPackagingSchema,
  store: (company, batch) =>
    company.write(async (write) => {
      await refuseSharedIds(write, batch.items, products, 'product');
      return storeBatch(write, packagings, batch, 'packagings');
    }),
};
