import { expect, test } from 'vitest';

import { customers } from '../modules/customers/tables';
import { PAGE_SIZE } from '../modules/sync/pages';
import { saveRows } from '../modules/sync/rows';
import { startBackend } from './support/backend';
import { aCustomer, times } from './support/builders';
import { holdWrite, untilAWriterWaits } from './support/heldWrite';

const { addCompany, db } = await startBackend();

async function phoneWithCustomers(...pushed) {
  const { office, signIn } = await addCompany();
  await office.push('customers', ...pushed);
  const phone = await signIn();
  await phone.pull('customers');
  return { office, phone };
}

test('a later pull brings only what changed', async () => {
  const { office, phone } = await phoneWithCustomers(
    aCustomer({ id: 'a' }),
    aCustomer({ id: 'b' }),
  );
  await office.push('customers', aCustomer({ id: 'b', name: 'Renamed' }));
  expect((await phone.pull('customers')).ids).toEqual(['b']);
});

test('a row pushed again unchanged is not pulled again', async () => {
  const { office, phone } = await phoneWithCustomers(aCustomer({ creditLimit: '500' }));
  await office.push('customers', aCustomer({ creditLimit: '500.00' }));
  expect(await phone.pull('customers')).toMatchObject({ items: [], deleted: [], total: 0 });
});

test('a deleted row arrives as a deletion', async () => {
  const { office, phone } = await phoneWithCustomers(aCustomer());
  await office.delete('customers', 'c1');
  expect(await phone.pull('customers')).toMatchObject({ items: [], deleted: ['c1'] });
});

test('a deleted row comes back when it is pushed again', async () => {
  const { office, phone } = await phoneWithCustomers(aCustomer());
  await office.delete('customers', 'c1');
  await phone.pull('customers');
  await office.push('customers', aCustomer());
  expect((await phone.pull('customers')).ids).toEqual(['c1']);
});

test('a push larger than a page arrives whole, each row once', async () => {
  const { office, signIn } = await addCompany();
  const count = PAGE_SIZE + 5;
  await office.push('customers', ...times(count, (index) => aCustomer({ id: `c${index}` })));
  const phone = await signIn();

  const first = await phone.pull('customers');
  const second = await phone.pull('customers');

  expect(first).toMatchObject({ hasMore: true, total: count });
  expect(second).toMatchObject({ hasMore: false, total: 5 });
  expect(new Set([...first.ids, ...second.ids]).size).toBe(count);
});

test('a row that commits late is not skipped', async () => {
  const company = await addCompany();
  const phone = await company.signIn();
  const commit = await holdWrite(company, (write) =>
    saveRows(write, customers, [aCustomer({ id: 'slow' })]),
  );
  const quickPush = company.office.push('customers', aCustomer({ id: 'quick' }));
  await untilAWriterWaits(db);

  const meanwhile = await phone.pull('customers');
  await commit();
  await quickPush;
  const afterwards = await phone.pull('customers');

  expect([...meanwhile.ids, ...afterwards.ids]).toEqual(['slow', 'quick']);
});

test("writers queued behind one company's long import don't hold up another company", async () => {
  const [busy, other] = [await addCompany(), await addCompany()];
  const commit = await holdWrite(busy);
  const queued = times(10, (index) =>
    busy.office.push('customers', aCustomer({ id: `c${index}` })),
  );
  await untilAWriterWaits(db);

  const counts = await other.office.push('customers', aCustomer());

  await Promise.all([commit(), ...queued]);
  expect(counts.added).toBe(1);
});
