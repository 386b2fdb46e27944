import { readBarcode, sum, syncPageSchema, taskSchema } from '@vanround/domain';
import { beforeAll, describe, expect, test } from 'vitest';

import { loadDemo } from '..';
import { connectOffice } from '../../erp/office';
import { signIn } from '../../erp/signIn';
import { createScratchDatabase } from '../../postgres/databases';
import { startBackend } from '../../run/startBackend';
import { PRODUCTS } from '../catalogue';
import { HARBOUR_REPS } from '../companies';
import { CUSTOMER_ON_HOLD } from '../customers';
import { demoErpKey, NEW_COMPANY_REP, NORTH_REP } from '../logins';
import { signInEarlierPhone, uuidFor } from '../past/earlierPhone';
import { calendar } from '../past/moments';

const SUNDAY = '2027-01-10';
const TUESDAY = '2027-01-12';
const FIRST_START = new Date(`${SUNDAY}T00:01:00Z`);

let apiUrl: string;
let databaseUrl: string;

beforeAll(async () => {
  const database = await createScratchDatabase();
  const backend = await startBackend({ databaseUrl: database.url });
  apiUrl = backend.url;
  databaseUrl = database.url;
  await runDemo(FIRST_START);
  return () => backend.stop().then(database.drop);
});

async function runDemo(now: Date) {
  const demo = await loadDemo({ apiUrl, databaseUrl, now });
  await demo.stop();
}

async function pull(set: string, login = NORTH_REP) {
  const call = await signIn(apiUrl, login);
  return call('GET', `/sync/${set}`);
}

function readFeed() {
  return connectOffice(apiUrl, demoErpKey('HARBOUR')).readFeed();
}

async function pullTasks() {
  return syncPageSchema(taskSchema).parse(await pull('tasks')).items;
}

test('every barcode in the catalogue can be scanned', () => {
  const barcodes = PRODUCTS.flatMap((product) => product.barcodes);

  expect(new Set(barcodes.map((code) => readBarcode(code).kind))).toEqual(new Set(['plain']));
});

describe('first started just after midnight on a Sunday', () => {
  test('today has a round under way', async () => {
    const today = (await pullTasks()).filter((task) => task.dueDate === SUNDAY);

    expect(new Set(today.map((task) => task.state))).toEqual(new Set(['done', 'notDone', 'open']));
  });

  test("the morning's missed stop has a follow-up for tomorrow", async () => {
    const followUps = (await pullTasks()).filter((task) => task.followUpOf !== null);

    expect(followUps).toMatchObject([{ dueDate: '2027-01-11', state: 'open' }]);
  });

  test('nothing was finished in the future', async () => {
    const times = (await pullTasks()).flatMap((task) => task.finishedAt ?? []);

    expect(Math.max(...times.map(Date.parse))).toBeLessThanOrEqual(FIRST_START.getTime());
  });

  test("today's steps were ticked today", async () => {
    const today = (await pullTasks()).filter((task) => task.dueDate === SUNDAY);
    const ticks = today.flatMap((task) => task.checklist).flatMap((step) => step.doneAt ?? []);

    expect(new Set(ticks.map(calendar.dateOf))).toEqual(new Set([SUNDAY]));
  });

  test('the stand-in ERP has accepted the feed', async () => {
    const feed = await readFeed();

    expect(new Set(feed.map((item) => item.status))).toEqual(new Set(['accepted']));
  });

  test('the backend finds nothing to flag in the made-up past', async () => {
    const feed = await readFeed();

    expect(feed.flatMap((item) => item.flags)).toEqual([]);
  });

  test("each customer's open items add up to their balance", async () => {
    const { items: customers } = await pull('customers');

    const owed = customers.map(({ openItems }) =>
      sum(openItems.map((item) => item.amount)).toFixed(2),
    );

    expect(owed).toEqual(customers.map((customer) => customer.balance));
  });

  test('the second company has no customers', async () => {
    expect(await pull('customers', NEW_COMPANY_REP)).toMatchObject({ items: [] });
  });
});

describe('started again two days later', () => {
  const begunTaskId = `van07-${SUNDAY}-C1005`;
  const heldOrder = { id: uuidFor('order'), number: 'ORD/1', customerId: CUSTOMER_ON_HOLD };

  beforeAll(async () => {
    const phone = await signInEarlierPhone(apiUrl, { ...HARBOUR_REPS[0], id: 'someone' }, 0);
    const note = { changeId: uuidFor('note'), notes: 'Back at two' };
    await phone.send('PATCH', `/tasks/${begunTaskId}`, note);
    const order = (await readFeed()).find((item) => item.body.type === 'order');
    await phone.send('POST', '/documents', { ...order?.body, ...heldOrder });
    await runDemo(new Date(`${TUESDAY}T11:00:00Z`));
  });

  test("the rep's work is kept", async () => {
    const task = (await pullTasks()).find(({ id }) => id === begunTaskId);

    expect(task).toMatchObject({ state: 'open', notes: 'Back at two' });
  });

  test('an order of the customer on hold is rejected', async () => {
    const item = (await readFeed()).find(({ entityId }) => entityId === heldOrder.id);

    expect(item?.status).toBe('rejected');
  });

  test('the days in between leave no pile of overdue tasks', async () => {
    const fromOffice = (await pullTasks()).filter((task) => task.followUpOf === null);
    const overdue = fromOffice.filter((task) => task.state === 'open' && task.dueDate < TUESDAY);

    expect(overdue.map(({ id }) => id).sort()).toEqual(['debt-C1012', begunTaskId]);
  });
});
