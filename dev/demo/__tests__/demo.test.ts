import { loginReplySchema, syncPageSchema, taskSchema } from '@vanround/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { loadDemo } from '..';
import { callerFor } from '../../erp/http';
import { connectOffice } from '../../erp/office';
import { createScratchDatabase, type ScratchDatabase } from '../../postgres/databases';
import { startBackend } from '../../run/startBackend';
import { HARBOUR_REPS } from '../companies';
import { signInEarlierPhone, uuidFor } from '../earlierPhone';
import { demoErpKey, NEW_COMPANY_REP, NORTH_REP } from '../logins';

const SUNDAY = '2027-01-10';

let database: ScratchDatabase;
let backend: Awaited<ReturnType<typeof startBackend>>;

beforeEach(async () => {
  database = await createScratchDatabase();
  backend = await startBackend({ databaseUrl: database.url });
});

afterEach(async () => {
  await backend.stop();
  await database.drop();
});

async function startAndStopDemo(at = `${SUNDAY}T11:00:00Z`) {
  const demo = await loadDemo({
    apiUrl: backend.url,
    databaseUrl: database.url,
    now: new Date(at),
  });
  await demo.stop();
}

async function pull(set: string, login = NORTH_REP) {
  const reply = await callerFor(backend.url)('POST', '/auth/login', login);
  return callerFor(backend.url, loginReplySchema.parse(reply).token)('GET', `/sync/${set}`);
}

async function pullTasks() {
  return syncPageSchema(taskSchema).parse(await pull('tasks')).items;
}

test('today has a round under way, on a Sunday too', async () => {
  await startAndStopDemo();

  const today = (await pullTasks()).filter((task) => task.dueDate === SUNDAY);

  expect(new Set(today.map((task) => task.state))).toEqual(new Set(['done', 'notDone', 'open']));
});

test('only one task is overdue, even when the demo is next started days later', async () => {
  await startAndStopDemo('2027-01-05T11:00:00Z');
  await startAndStopDemo();

  const open = (await pullTasks()).filter((task) => task.state === 'open');

  expect(open.filter((task) => task.dueDate < SUNDAY)).toMatchObject([
    { title: 'Collect overdue invoice' },
  ]);
});

test('started at dawn, the demo has finished nothing in the future', async () => {
  const dawn = `${SUNDAY}T05:00:00.000Z`;
  await startAndStopDemo(dawn);

  const times = (await pullTasks()).flatMap((task) => task.finishedAt ?? []);

  expect(Math.max(...times.map(Date.parse))).toBe(Date.parse(dawn));
});

test("restarting on the next day keeps the rep's work", async () => {
  await startAndStopDemo();
  const id = `van07-${SUNDAY}-C1005`;
  const phone = await signInEarlierPhone(backend.url, { ...HARBOUR_REPS[0], id: 'new phone' }, 0);
  await phone.send('PATCH', `/tasks/${id}`, { changeId: uuidFor('note'), notes: 'Back at two' });

  await startAndStopDemo('2027-01-11T11:00:00Z');

  const task = (await pullTasks()).find((task) => task.id === id);
  expect(task).toMatchObject({ state: 'open', notes: 'Back at two' });
});

test('the stand-in ERP accepts the feed', async () => {
  await startAndStopDemo();

  const feed = await connectOffice(backend.url, demoErpKey('HARBOUR')).readFeed();

  expect(new Set(feed.map((item) => item.status))).toEqual(new Set(['accepted']));
});

test('the second company has no customers', async () => {
  await startAndStopDemo();

  expect(await pull('customers', NEW_COMPANY_REP)).toMatchObject({ items: [] });
});
