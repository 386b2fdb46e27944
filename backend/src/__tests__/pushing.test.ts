import { customerSchema, planSchema, taskSchema } from '@vanround/domain';
import { describe, expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, aPlan, aTask, aUser } from './support/builders';

const { addCompany } = await startBackend();

test.each([
  ['customers', aCustomer(), customerSchema, { address: '', creditLimit: '0.00', routeDay: null }],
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
