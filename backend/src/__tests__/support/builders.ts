import { randomUUID } from 'node:crypto';

import { priceLine, totalsOf } from '@vanround/domain';

export const PASSWORD = 'correct horse';

export const aUser = (id, fields = {}) => ({
  id,
  username: id,
  warehouseId: `van-${id}`,
  ...fields,
});

export const aCustomer = (fields = {}) => ({ id: 'c1', name: 'Corner Shop', ...fields });

export const aPlan = (fields = {}) => ({
  id: 'p1',
  userId: 'anna',
  name: 'Thursday round',
  startDate: '2027-01-07',
  ...fields,
});

export const aTask = (fields = {}) => ({
  id: 't1',
  userId: 'anna',
  title: 'Check the shelf',
  dueDate: '2027-01-07',
  ...fields,
});

export const anOwnTask = (fields = {}) => ({
  id: randomUUID(),
  title: 'Call back',
  dueDate: '2027-01-08',
  ...fields,
});

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const aProduct = (fields = {}) => ({
  id: 'cola',
  name: 'Cola',
  netPrice: '10.00',
  vatRate: '0',
  ...fields,
});

/** An invoice on credit for cola, at 10.00 each and no VAT. */
export function aDocument({ qty = '4', line = {}, ...fields } = {}) {
  const terms = { qty, discountPct: '0' };
  const amounts = priceLine({ ...aProduct(), ...terms, rebatePct: '0', priceMode: 'net' });
  const lines = [
    { id: randomUUID(), productId: 'cola', unitNet: '10.00', ...terms, ...amounts, ...line },
  ];
  const id = randomUUID();
  return {
    id,
    number: `INV/${id}`,
    type: 'invoice',
    customerId: 'c1',
    priceMode: 'net',
    paymentMethod: 'credit',
    createdAt: '2027-01-07T09:00:00.000Z',
    lines,
    ...totalsOf(lines),
    ...fields,
  };
}

export const aCashEntry = (fields = {}) => ({
  id: randomUUID(),
  direction: 'in',
  amount: '120.00',
  customerId: 'c1',
  createdAt: '2027-01-07T09:00:00.000Z',
  ...fields,
});
