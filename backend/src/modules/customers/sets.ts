import { customerSchema, erpCustomerSchema, type ErpCustomer } from '@vanround/domain';

import { storeBatch, type PushedSet } from '../erp/batches';
import type { PulledSet } from '../sync/pages';
import { noteFormerViewers, wasSeenBy } from '../sync/viewers';
import { customers } from './tables';
import { isCustomerOf } from './visibility';

export const pulledCustomers: PulledSet = {
  table: customers,
  itemSchema: customerSchema,
  isVisibleTo: isCustomerOf,
  wasVisibleTo: (rep) => wasSeenBy(customers, rep),
};

export const pushedCustomers: PushedSet<ErpCustomer> = {
  itemSchema: erpCustomerSchema,
  store: (company, batch) =>
    company.write(async (write) => {
      const items = await noteFormerViewers(write, customers, batch.items);
      return storeBatch(write, customers, { ...batch, items }, 'customers');
    }),
};
