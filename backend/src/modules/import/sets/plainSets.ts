import { itemFrom, type ImportBatch, type ImportSet, type Row } from './importSet';

// Only the key is `required`: the other columns may be missing from a file that updates items.

function anItemPerRow(set: ImportBatch['set'], label: string): ImportSet['assemble'] {
  return (rows: Row[]) => ({ batches: [{ set, label, items: rows.map(itemFrom) }], problems: [] });
}

export const customers: ImportSet = {
  fields: {
    id: { kind: 'id', required: true, unique: true },
    name: { kind: 'text' },
    taxId: { kind: 'id' },
    address: { kind: 'text', blank: '' },
    contactName: { kind: 'text' },
    phone: { kind: 'id' },
    email: { kind: 'text' },
    routeDay: { kind: 'weekday' },
    creditLimit: { kind: 'number', blank: '0' },
    balance: { kind: 'number', blank: '0' },
    paymentDays: { kind: 'integer', blank: 0 },
    rebateGroupId: { kind: 'id' },
    userId: { kind: 'id' },
    departmentId: { kind: 'id' },
  },
  figureField: 'balance',
  assemble: anItemPerRow('customers', 'Customers'),
};

export const packagings: ImportSet = {
  fields: {
    id: { kind: 'id', required: true, unique: true },
    name: { kind: 'text' },
    depositNet: { kind: 'number', blank: '0' },
  },
  assemble: anItemPerRow('packagings', 'Packagings'),
};

export const rebateRules: ImportSet = {
  fields: {
    id: { kind: 'id', required: true, unique: true },
    rebateGroupId: { kind: 'id' },
    productId: { kind: 'id' },
    categoryId: { kind: 'id' },
    percent: { kind: 'percent' },
  },
  assemble: anItemPerRow('rebate-rules', 'Rebate rules'),
};
