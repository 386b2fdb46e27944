import { bareTaxId, customerSchema, searchTextOf, type Customer } from '@vanround/domain';

import { isOneOf, upsertRows } from '@/db/bulk';

import { defineDataSet } from '../pulling/dataSet';
import { customers } from './tables';

function toRow(customer: Customer) {
  return {
    ...customer,
    searchText: searchTextOf(customer.name),
    searchTaxId: bareTaxId(customer.taxId ?? ''),
  };
}

export const customerSet = defineDataSet({
  name: 'customers',
  itemSchema: customerSchema,
  save: (tx, items) => upsertRows(tx, customers, items.map(toRow)),
  remove: (tx, ids) => tx.delete(customers).where(isOneOf(customers.id, ids)),
});
