import { customerSchema, planSchema, pulledProductSchema, taskSchema } from '@vanround/domain';
import { describe, expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, aPlan, aProduct, aTask, aUser } from './support/builders';

const { addCompany } = await startBackend();

const threeColas = {
  id: 'm1',
  name: 'Three colas',
  requiredItems: [{ productId: 'cola', qty: '3' }],
  rewardType: 'percent',
  rewardValue: '10',
  rewardProductId: null,
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
};

test.each([
  ['customers', aCustomer(), customerSchema, { address: '', creditLimit: '0.00', routeDay: null }],
  ['products', aProduct(), pulledProductSchema, { sku: 'cola', costPrice: '0.00', barcodes: [] }],
  ['plans', aPlan(), planSchema, { note: '', endDate: aPlan().startDate }],
  ['tasks', aTask(), taskSchema, { state: 'open', checklist: [], notes: '' }],
])('new %s get a default for each field left out', async (set, item, schema, defaults) => {
  const { office, signIn } = await addCompany();
  await office.push(set, item);
  const { items } = await (await signIn()).pull(set);
  expect(schema.strict().parse(items[0])).toMatchObject({ ...item, ...defaults });
});

test('a field left out keeps its stored value, while null clears it', async () => {
  const { office, signIn } = await addCompany();
  await office.push(
    'customers',
    aCustomer({ id: 'a', phone: '111' }),
    aCustomer({ id: 'b', phone: '222' }),
  );

  await office.push(
    'customers',
    aCustomer({ id: 'a', name: 'Renamed' }),
    aCustomer({ id: 'b', phone: null }),
  );

  expect((await (await signIn()).pull('customers')).items).toMatchObject([
    { id: 'a', name: 'Renamed', phone: '111' },
    { id: 'b', phone: null },
  ]);
});

test('a push counts what it added, changed, left and deleted', async () => {
  const { office } = await addCompany();
  await office.push('customers', ...['same', 'renamed', 'gone'].map((id) => aCustomer({ id })));

  const reply = await office.post('/erp/customers', {
    items: [
      aCustomer({ id: 'same' }),
      aCustomer({ id: 'renamed', name: 'New name' }),
      aCustomer({ id: 'new' }),
    ],
    deleted: ['gone', 'never there'],
  });

  expect(reply.body).toEqual({ added: 1, changed: 1, unchanged: 1, deleted: 1 });
});

test('any text comes back as it was pushed', async () => {
  const { office, signIn } = await addCompany();
  const customer = { id: `a'{b},"c"\\`, name: `Żabka 🛒 <b>"O'Neil"</b> \\ 東京; --` };
  await office.push('customers', customer);
  expect((await (await signIn()).pull('customers')).items).toMatchObject([customer]);
});

test('prices keep two places or all that they have, and rates need none', async () => {
  const { office, signIn } = await addCompany();
  await office.push(
    'products',
    aProduct({ netPrice: '100', costPrice: '1.0050', vatRate: '20.00' }),
  );
  expect((await (await signIn()).pull('products')).items).toMatchObject([
    { netPrice: '100.00', costPrice: '1.005', vatRate: '20' },
  ]);
});

test('a rebate rule is pulled with the prices', async () => {
  const { office, signIn } = await addCompany();
  const rule = { id: 'r1', rebateGroupId: 'pubs', categoryId: 'drinks', percent: '7.5' };
  await office.push('rebate-rules', rule);
  expect((await (await signIn()).pull('prices')).items).toEqual([{ ...rule, productId: null }]);
});

test('a promotion is pulled as it was pushed', async () => {
  const { office, signIn } = await addCompany();
  await office.push('products', aProduct());
  await office.push('promotions', threeColas);
  expect((await (await signIn()).pull('promotions')).items).toEqual([threeColas]);
});

describe('a refused batch', () => {
  test('names each bad item and field', async () => {
    const { office } = await addCompany();
    const reply = await office.tryPush('customers', { id: 'a' }, aCustomer({ routeDay: 8 }));
    expect(reply).toMatchObject({
      status: 422,
      body: {
        reason: 'items.0.name: Is missing. items.1.routeDay: Must be 1 (Monday) to 7 (Sunday).',
      },
    });
  });

  test('stores none of its good items', async () => {
    const { office, signIn } = await addCompany();
    await office.tryPush('tasks', aTask({ id: 'good' }), aTask({ userId: 'nobody' }));
    expect((await (await signIn()).pull('tasks')).items).toEqual([]);
  });

  test.each([
    {
      set: 'customers',
      items: [aCustomer(), aCustomer()],
      reason: 'items.1.id: "c1" appears twice.',
    },
    {
      set: 'promotions',
      items: [threeColas],
      reason: 'items.0.requiredItems.0.productId: There is no product "cola".',
    },
    {
      set: 'tasks',
      items: [aTask({ customerId: 'c9' })],
      reason: 'items.0.customerId: There is no customer "c9".',
    },
    {
      set: 'users',
      items: [aUser('cara', { warehouseId: 'van-anna' })],
      reason: 'items.0.password: A new user needs a password.',
    },
    {
      set: 'users',
      items: [aUser('ben', { username: 'Anna' })],
      reason: 'items.0.username: Another user is already called "Anna".',
    },
  ])('says $reason', async ({ set, items, reason }) => {
    const { office } = await addCompany();
    expect(await office.tryPush(set, ...items)).toMatchObject({ status: 422, body: { reason } });
  });
});
