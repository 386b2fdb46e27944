import { warehouseSchema, type Warehouse } from '@vanround/domain';

import { storeBatch, type PushedSet } from '../erp/batches';
import { warehouses } from './tables';

export const pushedWarehouses: PushedSet<Warehouse> = {
  itemSchema: warehouseSchema,
  store: (company, batch) =>
    company.write((write) => storeBatch(write, warehouses, batch, 'account')),
};
