import { warehouseSchema, type Warehouse } from '@vanround/domain';

import { storeBatch, type PushedSet } from '../erp/batches';
import { warehouses } from './tables';

export const pushedWarehouses: PushedSet<Warehouse> = {
  table: warehouses,
  itemSchema: warehouseSchema,
  example: { id: 'VAN-1', name: 'Van 1' },
  store: (company, batch) =>
    company.write((write) => storeBatch(write, warehouses, batch, 'account')),
};
