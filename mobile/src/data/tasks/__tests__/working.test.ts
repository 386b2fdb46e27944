import { aTask, START_OF_WORK, startDay, steps } from '@vanround/dev/testing';

import { EDIT_PAUSE_MS } from '@/data/outbox/enqueue';
import { readOutbox } from '@/data/outbox/reads';

import { markDone } from '../markDone';
import { markNotDone } from '../markNotDone';
import { readTask } from '../reads';
import { reopenTask } from '../reopenTask';
import { saveNotes } from '../saveNotes';
import { toggleStep } from '../toggleStep';

const taskId = 'visit';

function startVisit(fields = {}) {
  return startDay({ tasks: [aTask({ id: taskId, checklist: steps('A', 'B'), ...fields })] });
}

test('a tick and its time survive the app being killed', async () => {
  const { phone } = await startVisit();
  phone.network.goOffline();

  await toggleStep(phone.store, { taskId, stepId: 'B' });
  await phone.restart();

  expect((await readTask(phone.db, taskId)).checklist).toMatchObject([
    { done: false },
    { done: true, doneAt: START_OF_WORK },
  ]);
});

test('a burst of typing reaches the office as one item, after a pause', async () => {
  const { phone, office } = await startVisit();

  for (const notes of ['D', 'Do', 'Door']) await saveNotes(phone.store, { taskId, notes });
  await phone.sync.whenIdle();
  phone.clock.advance(EDIT_PAUSE_MS);
  await phone.sync.whenIdle();

  expect(await office.readFeed()).toMatchObject([{ body: { notes: 'Door' } }]);
});

test('finishing a task sends it without a pause', async () => {
  const { phone, office } = await startVisit();

  await markDone(phone.store, taskId);
  await phone.sync.whenIdle();

  expect(await office.readFeed()).toMatchObject([{ entityId: taskId, body: { state: 'done' } }]);
});

test('an unticked required step keeps a task from being done', async () => {
  const { phone } = await startVisit({ checklist: [{ label: 'A', required: true }] });

  expect(await markDone(phone.store, taskId)).toBe('stepsMissing');
  expect(await readTask(phone.db, taskId)).toMatchObject({ state: 'open' });
});

test('an unticked required step does not keep a task from being not done', async () => {
  const { phone } = await startVisit({ checklist: [{ label: 'A', required: true }] });

  expect(await markNotDone(phone.store, { taskId, reason: 'Closed' })).toBe('saved');
});

test('spaces alone are no reason, and nothing is queued', async () => {
  const { phone } = await startVisit();
  phone.network.goOffline();

  const result = await markNotDone(phone.store, { taskId, reason: 'Other', reasonDetails: '  ' });

  expect(result).toBe('reasonMissing');
  expect(await readOutbox(phone.db)).toEqual([]);
});

test('a task that was not done keeps its ticks and notes', async () => {
  const { phone } = await startVisit();
  await toggleStep(phone.store, { taskId, stepId: 'A' });
  await saveNotes(phone.store, { taskId, notes: 'Shutters down' });

  await markNotDone(phone.store, { taskId, reason: 'Closed' });

  expect(await readTask(phone.db, taskId)).toMatchObject({
    notes: 'Shutters down',
    checklist: [{ done: true }, { done: false }],
  });
});

test.each([
  ['a tick', (store) => toggleStep(store, { taskId, stepId: 'A' })],
  ['notes', (store) => saveNotes(store, { taskId, notes: 'Too late' })],
  ['another outcome', (store) => markNotDone(store, { taskId, reason: 'Closed' })],
])('a finished task refuses %s', async (_, edit) => {
  const { phone } = await startVisit();
  await markDone(phone.store, taskId);

  expect(await edit(phone.store)).toBe('notOpen');
});

test('work on a task whose id holds a slash and a space reaches the office', async () => {
  const { phone, office } = await startVisit({ id: 'CRM/2027 #1?' });

  await markDone(phone.store, 'CRM/2027 #1?');
  await phone.syncNow();

  expect(await office.readFeed()).toMatchObject([{ entityId: 'CRM/2027 #1?' }]);
});

test('reopening takes the reason back at the office too', async () => {
  const { phone, office } = await startVisit();
  await markNotDone(phone.store, { taskId, reason: 'Closed' });
  await phone.syncNow();

  await reopenTask(phone.store, taskId);
  await phone.syncNow();

  const [, reopened] = await office.readFeed();
  expect(reopened.body).toMatchObject({ state: 'open', reason: null, finishedAt: null });
});

test('a task finished yesterday stays finished', async () => {
  const { phone } = await startVisit();
  await markDone(phone.store, taskId);

  phone.clock.set('2027-01-08T00:00:00Z');

  expect(await reopenTask(phone.store, taskId)).toBe('notFinishedToday');
});
