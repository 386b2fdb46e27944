import { randomUUID } from 'node:crypto';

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
