import { aTask, REP_ID, startDay, steps, TODAY } from '@vanround/dev/testing';

import { sendQueued } from '@/api/calls';
import { readNextToSend, readOutbox } from '@/data/outbox/reads';

import { createTask } from '../createTask';
import { readFollowUpsOf, readTasksDueOn } from '../lists';
import { markDone } from '../markDone';
import { markNotDone } from '../markNotDone';
import { readTask } from '../reads';
import { reopenTask } from '../reopenTask';
import { saveNotes } from '../saveNotes';
import { toggleStep } from '../toggleStep';

const visit = aTask({ id: 'visit', title: 'Visit', checklist: steps('Chiller', 'Order') });

async function startOffline() {
  const day = await startDay({ tasks: [visit] });
  day.phone.network.goOffline();
  return day;
}

async function reconnect(phone) {
  phone.network.goOnline();
  await phone.sync.whenIdle();
}

describe('two ticks offline, while the office renames the task and adds a step', () => {
  const withAllFourChanges = {
    title: 'Weekly visit',
    checklist: [
      { label: 'Poster', done: false },
      { label: 'Chiller', done: true },
      { label: 'Order', done: true },
    ],
  };

  async function changeOnBothSides() {
    const { phone, office } = await startOffline();
    await toggleStep(phone.store, { taskId: 'visit', stepId: 'Chiller' });
    await toggleStep(phone.store, { taskId: 'visit', stepId: 'Order' });
    await office.push('tasks', [
      { ...visit, title: 'Weekly visit', checklist: steps('Poster', 'Chiller', 'Order') },
    ]);
    return { phone, office };
  }

  test('all survive, on the phone and in the feed', async () => {
    const { phone, office } = await changeOnBothSides();

    await reconnect(phone);

    expect(await readTask(phone.db, 'visit')).toMatchObject(withAllFourChanges);
    expect(await office.readFeed()).toMatchObject([{ body: withAllFourChanges }]);
  });

  test('all survive a pull that arrives before the ticks are sent', async () => {
    const { phone } = await changeOnBothSides();
    phone.network.dropRequest('PATCH /tasks');

    await reconnect(phone);

    expect(await readTask(phone.db, 'visit')).toMatchObject(withAllFourChanges);
  });
});

test('a finished task that the office pushes again stays finished', async () => {
  const { phone, office } = await startDay({ tasks: [visit] });
  await toggleStep(phone.store, { taskId: 'visit', stepId: 'Chiller' });
  await markNotDone(phone.store, { taskId: 'visit', reason: 'Closed' });
  await phone.sync.whenIdle();

  await office.push('tasks', [{ ...visit, title: 'Pushed again' }]);
  await phone.syncNow();

  expect(await readTask(phone.db, 'visit')).toMatchObject({
    title: 'Pushed again',
    state: 'notDone',
    reason: 'Closed',
    checklist: [{ done: true }, { done: false }],
  });
});

describe.each([
  ['deleted', (office) => office.remove('tasks', ['visit'])],
  ['reassigned', (office) => office.push('tasks', [{ ...visit, userId: 'colleague' }])],
])('a task %s while the rep finishes it offline', (_, withdraw) => {
  async function finishWithdrawnTask() {
    const { phone, office, company } = await startOffline();
    await company.addRep({ id: 'colleague' });
    await markDone(phone.store, 'visit');
    await withdraw(office);
    await reconnect(phone);
    return { phone, office };
  }

  test('still reaches the feed, flagged for the office', async () => {
    const { office } = await finishWithdrawnTask();

    expect(await office.readFeed()).toMatchObject([
      { userId: REP_ID, body: { state: 'done' }, flags: [expect.any(String)] },
    ]);
  });

  test('leaves the list and the outbox', async () => {
    const { phone } = await finishWithdrawnTask();

    expect(await readTasksDueOn(phone.db, TODAY)).toEqual([]);
    expect(await readOutbox(phone.db)).toEqual([]);
  });
});

test('an old change repeated after a newer one changes nothing', async () => {
  const { phone, office } = await startOffline();
  await markDone(phone.store, 'visit');
  const oldChange = await readNextToSend(phone.db);
  await reconnect(phone);
  await reopenTask(phone.store, 'visit');
  await phone.sync.whenIdle();

  await sendQueued(phone.session.api, oldChange);
  await phone.syncNow();

  expect(await readTask(phone.db, 'visit')).toMatchObject({ state: 'open' });
  expect((await office.readFeed()).map((item) => item.body.state)).toEqual(['done', 'open']);
});

test('a follow-up made and finished offline reaches the office after its original', async () => {
  const { phone, office } = await startOffline();
  await markNotDone(phone.store, { taskId: 'visit', reason: 'Closed', followUpOn: '2027-01-08' });
  const [followUp] = await readFollowUpsOf(phone.db, 'visit');
  await markDone(phone.store, followUp.id);

  await reconnect(phone);

  expect(await office.readFeed()).toMatchObject([
    { entityId: 'visit', body: { state: 'notDone' } },
    { entityId: followUp.id, body: { state: 'open', followUpOf: 'visit' } },
    { entityId: followUp.id, body: { state: 'done' } },
  ]);
  expect(await readFollowUpsOf(phone.db, 'visit')).toMatchObject([{ state: 'done' }]);
});

test('Retry on the edit of a refused new task sends the task first', async () => {
  const { phone, office } = await startDay();
  phone.network.answerWith('POST /tasks', { status: 409, body: { code: 'no', reason: 'No' } });
  const id = await createTask(phone.store, { title: 'Fetch crates', dueDate: TODAY });
  await markDone(phone.store, id);
  await phone.sync.whenIdle();

  const [, edit] = await readOutbox(phone.db);
  await phone.sync.retryItem(edit.id);

  expect((await office.readFeed()).map((item) => item.body.state)).toEqual(['open', 'done']);
});

test('an edit made while the previous one is being sent follows it', async () => {
  const { phone, office } = await startDay({ tasks: [visit] });
  const previous = phone.network.hold('PATCH /tasks');
  await saveNotes(phone.store, { taskId: 'visit', notes: 'Back' });
  void phone.syncNow();
  await previous.reached;

  await saveNotes(phone.store, { taskId: 'visit', notes: 'Back door' });
  previous.release();
  await phone.syncNow();

  expect((await office.readFeed()).map((item) => item.body.notes)).toEqual(['Back', 'Back door']);
  expect(await readTask(phone.db, 'visit')).toMatchObject({ notes: 'Back door' });
});
