import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, aDocument, aProduct } from './support/builders';
import { readyToSell } from './support/selling';

const { addCompany } = await startBackend();

const crate = { id: 'crate', name: 'Crate', depositNet: '10.00' };
const crates = (type, qty) => ({ type, qty, line: { productId: 'crate' } });

async function vanWithCrates() {
  const van = await readyToSell(await addCompany());
  await van.office.push('packagings', crate);
  await van.office.push('stock', { productId: 'crate', warehouseId: 'van-anna', qty: '20' });
  return van;
}

test('packagings are pulled as they were pushed', async () => {
  const { phone } = await vanWithCrates();
  expect((await phone.pull('packagings')).items).toEqual([{ ...crate, withdrawn: false }]);
});

test('issuing and accepting move crates between the van and the customer, and no money', async () => {
  const { phone, register, customer } = await vanWithCrates();
  await register(crates('packagingOut', '5'));
  await register(crates('packagingIn', '2'));

  expect(await customer()).toMatchObject({ balance: '0.00', packagingBalance: { crate: 3 } });
  expect((await phone.pull('stock')).items.at(-1)).toMatchObject({ productId: 'crate', qty: '17' });
});

test("a pushed balance replaces the ERP's last, and keeps the crates it hasn't accepted", async () => {
  const { office, register, customer } = await vanWithCrates();
  await office.push('customers', aCustomer({ packagingBalance: { crate: 7 } }));
  await register(crates('packagingOut', '5'));

  await office.push('customers', aCustomer({ packagingBalance: {} }));

  expect((await customer()).packagingBalance).toEqual({ crate: 5 });
});

test.each([
  ['a product', { type: 'packagingOut' }],
  ['half a crate', crates('packagingOut', '0.5')],
])('a packaging note for %s is refused', async (_case, fields) => {
  const { phone } = await vanWithCrates();
  expect((await phone.post('/documents', aDocument(fields))).status).toBe(422);
});

test('a product and a packaging cannot share an id', async () => {
  const { office } = await vanWithCrates();
  expect((await office.tryPush('products', aProduct({ id: 'crate' }))).status).toBe(422);
  expect((await office.tryPush('packagings', { ...crate, id: 'cola' })).status).toBe(422);
});

test.each([
  ['products', 'cola'],
  ['packagings', 'crate'],
])('deleted %s still in the van reach a new phone as withdrawn', async (set, id) => {
  const { office, phone } = await vanWithCrates();
  await office.delete(set, id);
  expect((await phone.pull(set)).items).toMatchObject([{ id, withdrawn: true }]);
});

test('a deleted product that the van never held is only a deletion', async () => {
  const { office, signIn } = await vanWithCrates();
  const ben = await signIn('ben');
  await ben.pull('products');
  await office.delete('products', 'cola');
  expect(await ben.pull('products')).toMatchObject({ items: [], deleted: ['cola'] });
});
