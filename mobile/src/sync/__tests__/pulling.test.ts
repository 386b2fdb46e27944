import {
  aCustomer,
  aTask,
  openCompany,
  REP_ID,
  signedInPhone,
  startDay,
  VAN_ID,
} from '@vanround/dev/testing';

import { customers } from '@/data/customers/tables';
import { readTask } from '@/data/tasks/reads';

async function customerIds(phone) {
  const rows = await phone.db.select().from(customers).orderBy(customers.id);
  return rows.map((customer) => customer.id);
}

function progressOf(phone, name) {
  return phone.sync.status.get().sets.find((set) => set.name === name);
}

test('a customer that the office deleted leaves the phone', async () => {
  const { phone, office } = await startDay({
    customers: [aCustomer({ id: 'kept' }), aCustomer({ id: 'deleted' })],
  });

  await office.remove('customers', ['deleted']);
  await phone.syncNow();

  expect(await customerIds(phone)).toEqual(['kept']);
});

test('a sync brings only what changed, also after a restart', async () => {
  const { phone, office } = await startDay({ customers: [aCustomer(), aCustomer()] });

  await office.push('customers', [aCustomer()]);
  await phone.restart();
  await phone.sync.whenIdle();

  expect(progressOf(phone, 'customers')).toMatchObject({ state: 'done', received: 1, total: 1 });
});

test('a long set that was cut off goes on from its last stored page', async () => {
  const { phone, office } = await startDay();
  await office.push(
    'customers',
    Array.from({ length: 6000 }, () => aCustomer()),
  );
  const firstPage = phone.network.hold('GET /sync/customers');
  const cutOff = phone.syncNow();
  await firstPage.reached;
  phone.network.dropRequest('GET /sync/customers');
  firstPage.release();
  await cutOff;

  await phone.sync.retrySet('customers');

  expect(await phone.db.$count(customers)).toBe(6000);
  expect(progressOf(phone, 'customers').received).toBeGreaterThan(0);
  expect(progressOf(phone, 'customers').received).toBeLessThan(6000);
});

test('a sync asked for while one is running is not lost', async () => {
  const { phone, office } = await startDay();
  await office.push('tasks', [aTask()]);
  const lastRequest = phone.network.hold('GET /sync/tasks');
  void phone.syncNow();
  await lastRequest.reached;

  await office.updateSettings({ name: 'Renamed Ltd' });
  const second = phone.syncNow();
  lastRequest.release();
  await second;

  expect(phone.session.account.get().company.name).toBe('Renamed Ltd');
});

test("the office's change arrives by itself while the socket is up", async () => {
  const company = await openCompany();
  const phone = await signedInPhone(company, { live: true });

  await company.office.push('customers', [aCustomer({ id: 'new' })]);

  await expect.poll(() => customerIds(phone)).toEqual(['new']);
});

describe('a set that fails', () => {
  async function syncWithCustomersFailing() {
    const { phone, office } = await startDay({ customers: [aCustomer({ id: 'old' })] });
    const lastGoodSync = phone.sync.status.get().lastSyncAt;
    await office.push('customers', [aCustomer({ id: 'new' })]);
    await office.push('tasks', [aTask({ id: 'visit' })]);

    phone.clock.advance(60_000);
    phone.network.dropRequest('GET /sync/customers');
    await phone.syncNow();
    return { phone, lastGoodSync };
  }

  test('keeps its old rows and says why', async () => {
    const { phone } = await syncWithCustomersFailing();

    expect(await customerIds(phone)).toEqual(['old']);
    expect(progressOf(phone, 'customers')).toMatchObject({
      state: 'failed',
      error: 'No connection to the office',
    });
  });

  test('does not keep the other sets back', async () => {
    const { phone } = await syncWithCustomersFailing();

    expect(await readTask(phone.db, 'visit')).not.toBeNull();
  });

  test('leaves the time of the last sync as it was', async () => {
    const { phone, lastGoodSync } = await syncWithCustomersFailing();

    expect(phone.sync.status.get().lastSyncAt).toBe(lastGoodSync);
  });

  test('is pulled on Retry', async () => {
    const { phone } = await syncWithCustomersFailing();

    await phone.sync.retrySet('customers');

    expect(await customerIds(phone)).toEqual(['new', 'old']);
  });
});

describe('a rep who is moved to another department', () => {
  async function moveFromNorthToSouth() {
    const company = await openCompany({
      customers: [
        aCustomer({ id: 'anyone' }),
        aCustomer({ id: 'north', departmentId: 'north' }),
        aCustomer({ id: 'south', departmentId: 'south' }),
      ],
    });
    const rep = { id: REP_ID, username: company.rep.username, warehouseId: VAN_ID };
    await company.office.push('users', [{ ...rep, departmentId: 'north' }]);
    const phone = await signedInPhone(company);
    await company.office.push('users', [{ ...rep, departmentId: 'south' }]);
    return phone;
  }

  test("gets that department's customers in place of the old ones", async () => {
    const phone = await moveFromNorthToSouth();

    await phone.syncNow();

    expect(await customerIds(phone)).toEqual(['anyone', 'south']);
  });

  test('keeps the old customers until the new ones have come', async () => {
    const phone = await moveFromNorthToSouth();

    phone.network.dropRequest('GET /sync/customers');
    await phone.syncNow();

    expect(await customerIds(phone)).toEqual(['anyone', 'north']);
  });
});
