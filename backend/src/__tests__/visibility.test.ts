import { describe, expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, aPlan, aTask, aUser } from './support/builders';

const { addCompany } = await startBackend();

test("a rep sees their own customers, their department's and nobody's", async () => {
  const { office, signIn } = await addCompany();
  await office.push('users', aUser('anna', { departmentId: 'north' }));
  await office.push(
    'customers',
    aCustomer({ id: 'annas', userId: 'anna' }),
    aCustomer({ id: 'bens', userId: 'ben' }),
    aCustomer({ id: 'nobodys' }),
    aCustomer({ id: 'norths', departmentId: 'north' }),
    aCustomer({ id: 'souths', departmentId: 'south' }),
  );
  expect((await (await signIn('anna')).pull('customers')).ids).toEqual([
    'annas',
    'nobodys',
    'norths',
  ]);
});

describe.each([
  ['customers', aCustomer],
  ['plans', aPlan],
  ['tasks', aTask],
])('%s', (set, anItem) => {
  test('moved to another rep leave one phone and reach the other', async () => {
    const { office, signIn } = await addCompany();
    const [anna, ben] = [await signIn('anna'), await signIn('ben')];
    await office.push(set, anItem({ id: 'x', userId: 'anna' }));
    await Promise.all([anna.pull(set), ben.pull(set)]);

    await office.push(set, anItem({ id: 'x', userId: 'ben' }));

    expect(await anna.pull(set)).toMatchObject({ ids: [], deleted: ['x'] });
    expect(await ben.pull(set)).toMatchObject({ ids: ['x'], deleted: [] });
  });

  test('of another rep are not even named', async () => {
    const { office, signIn } = await addCompany();
    const anna = await signIn('anna');
    await anna.pull(set);
    await office.push(set, anItem({ userId: 'ben' }));
    expect(await anna.pull(set)).toMatchObject({ ids: [], deleted: [] });
  });
});

test("nobody's customer leaves the other phones when it is assigned", async () => {
  const { office, signIn } = await addCompany();
  const anna = await signIn('anna');
  await office.push('customers', aCustomer());
  await anna.pull('customers');
  await office.push('customers', aCustomer({ userId: 'ben' }));
  expect((await anna.pull('customers')).deleted).toEqual(['c1']);
});

describe("a task at another rep's customer", () => {
  async function sendAnnaToBensCustomer() {
    const { office, signIn } = await addCompany();
    const anna = await signIn('anna');
    await office.push('customers', aCustomer({ userId: 'ben' }));
    await anna.pull('customers');
    await office.push('tasks', aTask({ userId: 'anna', customerId: 'c1' }));
    return { office, anna };
  }

  test('brings the customer to the phone', async () => {
    const { anna } = await sendAnnaToBensCustomer();
    expect((await anna.pull('customers')).ids).toEqual(['c1']);
  });

  test('takes the customer away when it is deleted', async () => {
    const { office, anna } = await sendAnnaToBensCustomer();
    await anna.pull('customers');
    await office.delete('tasks', 't1');
    expect((await anna.pull('customers')).deleted).toEqual(['c1']);
  });

  test('takes the customer away when it is reassigned', async () => {
    const { office, anna } = await sendAnnaToBensCustomer();
    await anna.pull('customers');
    await office.push('tasks', aTask({ userId: 'ben' }));
    expect((await anna.pull('customers')).deleted).toEqual(['c1']);
  });
});

describe('another company, though it uses the same ids,', () => {
  async function twoCompanies() {
    const [ours, theirs] = [await addCompany(), await addCompany()];
    await ours.office.push('customers', aCustomer());
    await ours.office.push('plans', aPlan());
    await ours.office.push('tasks', aTask());
    await (await ours.signIn()).changeTask('t1', { state: 'done' });
    return { ours, theirs };
  }

  test.each(['customers', 'plans', 'tasks'])('pulls none of our %s', async (set) => {
    const { theirs } = await twoCompanies();
    expect((await (await theirs.signIn()).pull(set)).items).toEqual([]);
  });

  test('cannot work on our task', async () => {
    const { theirs } = await twoCompanies();
    expect((await (await theirs.signIn()).changeTask('t1', { notes: 'Hello' })).status).toBe(404);
  });

  test('cannot change or delete our customer', async () => {
    const { ours, theirs } = await twoCompanies();
    await theirs.office.push('customers', aCustomer({ name: 'Their shop' }));
    await theirs.office.delete('customers', 'c1');
    expect((await (await ours.signIn()).pull('customers')).items).toMatchObject([aCustomer()]);
  });

  test('cannot read our feed', async () => {
    const { theirs } = await twoCompanies();
    expect(await theirs.office.feed()).toEqual([]);
  });

  test('cannot accept an item of our feed', async () => {
    const { ours, theirs } = await twoCompanies();
    const [item] = await ours.office.feed();
    expect((await theirs.office.post(`/erp/feed/${item.id}/accept`)).status).toBe(404);
  });
});
