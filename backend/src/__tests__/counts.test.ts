import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { readyToSell } from './support/selling';

const { addCompany } = await startBackend();

/** Of ten, the rep sells four, counts five, and sells one more. */
async function dayWithACount() {
  const van = await readyToSell(await addCompany());
  const saleBefore = await van.register({ qty: '4' });
  const count = await van.register({ type: 'stockCount', customerId: null, qty: '5' });
  const saleAfter = await van.register({ qty: '1' });
  return { ...van, saleBefore, count, saleAfter };
}

test('a count sets the stock, and later sales come off it', async () => {
  const { stock } = await dayWithACount();
  expect(await stock()).toBe('4');
});

test('a count that the ERP lacks holds against its push, though a later sale is booked', async () => {
  const { office, saleAfter, pushStock, stock } = await dayWithACount();
  await office.accept(saleAfter);
  await pushStock('9');
  expect(await stock()).toBe('4');
});

test('a sale made before a count that the ERP has booked is not taken off again', async () => {
  const { office, count, pushStock, stock } = await dayWithACount();
  await office.accept(count);
  await pushStock('5');
  expect(await stock()).toBe('4');
});

test('rejecting a sale made before the count changes nothing', async () => {
  const { office, saleBefore, stock } = await dayWithACount();
  await office.reject(saleBefore);
  expect(await stock()).toBe('4');
});

test('rejecting the count brings back what the sales had left', async () => {
  const { office, count, stock } = await dayWithACount();
  await office.reject(count);
  expect(await stock()).toBe('5');
});
