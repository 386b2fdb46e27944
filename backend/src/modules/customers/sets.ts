import { customerSchema, erpCustomerSchema, idsOf, type ErpCustomer } from '@vanround/domain';

import type { Write } from '../companies/company';
import { storeBatch, type Batch, type PushedSet } from '../erp/batches';
import { appliedThrough } from '../feed/appliedThrough';
import { pushFigures } from '../figures/baselines';
import { readCustomerFigures, toCustomerFields } from '../figures/customerFigures';
import { packagings } from '../packagings/tables';
import type { PulledSet } from '../sync/pages';
import { noteFormerViewers, wasSeenBy } from '../sync/viewers';
import { figuresIn } from './pushedFigures';
import { customers } from './tables';
import { isCustomerOf } from './visibility';

export const pulledCustomers: PulledSet = {
  table: customers,
  itemSchema: customerSchema,
  computedFields: (rep) => ({ appliedThrough: appliedThrough(rep) }),
  isVisibleTo: isCustomerOf,
  wasVisibleTo: (rep) => wasSeenBy(customers, rep),
};

export const pushedCustomers: PushedSet<ErpCustomer> = {
  table: customers,
  itemSchema: erpCustomerSchema,
  example: {
    id: 'C-1',
    name: 'Corner Shop',
    address: '1 Main Street, Cork',
    routeDay: 4,
    creditLimit: '500.00',
    balance: '75.00',
    openItems: [{ id: 'F-901', number: 'F/2026/901', dueDate: '2027-01-15', amount: '75.00' }],
    packagingBalance: { CRATE: 3 },
    rebateGroupId: 'SHOPS',
    userId: 'U-1',
  },
  references: [
    {
      field: 'packagingBalance',
      idsIn: (customer) =>
        Object.keys(customer.packagingBalance ?? {}).map((id) => ({ id, path: [id] })),
      tables: [packagings],
      noun: 'packaging',
    },
  ],
  store: (company, batch) => company.write((write) => storeCustomers(write, batch)),
};

async function storeCustomers(write: Write, batch: Batch<ErpCustomer>) {
  await pushFigures(write, await figuresIn(write, batch), batch.includesThrough);

  const figures = await readCustomerFigures(write, idsOf(batch.items));
  const withFigures = batch.items.map((item) => ({
    ...item,
    ...toCustomerFields(figures.get(item.id)),
  }));
  const items = await noteFormerViewers(write, customers, withFigures);
  return storeBatch(write, customers, { ...batch, items }, 'customers');
}
