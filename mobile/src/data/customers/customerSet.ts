import { bareTaxId, customerSchema, searchTextOf, type Customer } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import { isOneOf, upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { dropIncludedMovements } from '../figures/movements';
import { movements } from '../figures/tables';
import { defineDataSet } from '../pulling/dataSet';
import { customers } from './tables';

function toRow(customer: Customer) {
  return {
    ...customer,
    searchText: searchTextOf(customer.name),
    searchTaxId: bareTaxId(customer.taxId ?? ''),
  };
}

async function save(tx: Db, items: Customer[]): Promise<void> {
  await upsertRows(tx, customers, items.map(toRow));

  const appliedThrough = tx
    .select({ sequence: customers.appliedThrough })
    .from(customers)
    .where(eq(customers.id, movements.ownerId));
  await dropIncludedMovements(tx, ['balance', 'openItem', 'packaging'], appliedThrough);
}

export const customerSet = defineDataSet({
  name: 'customers',
  itemSchema: customerSchema,
  save,
  remove: (tx, ids) => tx.delete(customers).where(isOneOf(customers.id, ids)),
});
