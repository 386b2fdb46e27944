import { describe, expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, anOwnTask, aTask, aUser } from './support/builders';

const { addCompany } = await startBackend();

const AT_NINE = '2027-01-07T09:00:00.000Z';
const shelf = { id: 'shelf', label: 'Face the shelf' };
const poster = { id: 'poster', label: 'Hang the poster' };

async function phoneWithTask(fields = {}) {
  const { office, signIn } = await addCompany();
  await office.push('tasks', aTask({ checklist: [shelf], ...fields }));
  return { office, signIn, phone: await signIn() };
}

const pulledTask = async (phone) => (await phone.pull('tasks')).items.at(-1);

describe("a rep's change", () => {
  test('tells the office who, when, each tick, the notes and the reason', async () => {
    const { office, phone } = await phoneWithTask();
    const work = { state: 'notDone', reason: 'Closed', notes: 'Back at 2 😀', finishedAt: AT_NINE };
    const tick = { id: 'shelf', done: true, doneAt: AT_NINE };

    await phone.changeTask('t1', { ...work, checklist: [tick] });

    expect(await office.feed()).toMatchObject([
      {
        kind: 'task',
        entityId: 't1',
        userId: 'anna',
        flags: [],
        body: { ...work, checklist: [{ ...shelf, ...tick }] },
      },
    ]);
  });

  test('leaves the fields that it lacks as they were', async () => {
    const { phone } = await phoneWithTask();
    await phone.changeTask('t1', { state: 'done', finishedAt: AT_NINE });
    await phone.changeTask('t1', { notes: 'One more thing' });
    expect(await pulledTask(phone)).toMatchObject({ state: 'done', finishedAt: AT_NINE });
  });

  test('that reopens a task clears its outcome', async () => {
    const { phone } = await phoneWithTask();
    await phone.changeTask('t1', { state: 'notDone', reason: 'Closed' });
    await phone.changeTask('t1', { state: 'open' });
    expect(await pulledTask(phone)).toMatchObject({
      state: 'open',
      reason: null,
      finishedAt: null,
    });
  });

  test('finds a task whose id needs escaping', async () => {
    const id = `ZAD/2027?#% ${'ż'.repeat(80)}`;
    const { phone } = await phoneWithTask({ id });
    expect((await phone.changeTask(id, { state: 'done' })).status).toBe(200);
  });

  test.each([
    ['spaces for a reason', { state: 'notDone', reason: '  ' }, 'reason: Choose a reason.'],
    [
      '"Other" and no text',
      { state: 'notDone', reason: 'Other' },
      'reasonDetails: Say what happened.',
    ],
    ['too long notes', { notes: 'x'.repeat(10_001) }, 'notes: Use at most 10,000 characters.'],
    ['a NUL', { notes: 'a\0b' }, 'notes: Contains a character that cannot be stored.'],
  ])('with %s is refused', async (_case, change, reason) => {
    const { phone } = await phoneWithTask();
    expect(await phone.changeTask('t1', change)).toMatchObject({ status: 422, body: { reason } });
  });

  test('cannot take the reason from a task that stays not done', async () => {
    const { phone } = await phoneWithTask();
    await phone.changeTask('t1', { state: 'notDone', reason: 'Closed' });
    expect((await phone.changeTask('t1', { reason: null })).status).toBe(422);
  });
});

describe('when the office changes a task', () => {
  test("a new title and step leave the rep's ticks in place", async () => {
    const { office, phone } = await phoneWithTask();
    await phone.changeTask('t1', { checklist: [{ id: 'shelf', done: true }] });

    await office.push('tasks', aTask({ title: 'Renamed', checklist: [poster, shelf] }));

    expect(await pulledTask(phone)).toMatchObject({
      title: 'Renamed',
      checklist: [
        { id: 'poster', done: false },
        { id: 'shelf', done: true },
      ],
    });
  });

  test('pushing a finished task again does not reopen it', async () => {
    const { office, phone } = await phoneWithTask();
    await phone.changeTask('t1', { state: 'done', checklist: [{ id: 'shelf', done: true }] });

    const counts = await office.push('tasks', aTask({ state: 'open', checklist: [shelf] }));

    expect(counts.unchanged).toBe(1);
    expect(await pulledTask(phone)).toMatchObject({ state: 'done' });
  });

  test('work on a deleted task reaches the feed, flagged', async () => {
    const { office, phone } = await phoneWithTask();
    await office.delete('tasks', 't1');
    await phone.changeTask('t1', { state: 'done' });
    expect(await office.feed()).toMatchObject([
      { flags: ['taskDeleted'], body: { state: 'done' } },
    ]);
  });

  test("work on a reassigned task reaches the feed, and the new rep's task stays open", async () => {
    const { office, phone, signIn } = await phoneWithTask();
    await office.push('tasks', aTask({ userId: 'ben' }));

    await phone.changeTask('t1', { state: 'done' });

    expect(await office.feed()).toMatchObject([
      { flags: ['taskReassigned'], body: { userId: 'anna', state: 'done' } },
    ]);
    expect(await pulledTask(await signIn('ben'))).toMatchObject({ state: 'open' });
  });

  test('a tick on a step since removed reaches the feed, flagged', async () => {
    const { office, phone } = await phoneWithTask();
    const tick = { id: 'shelf', done: true, doneAt: AT_NINE };
    await office.push('tasks', aTask({ checklist: [poster] }));
    await phone.changeTask('t1', { checklist: [tick] });
    expect(await office.feed()).toMatchObject([
      { flags: ['stepsRemoved'], body: { removedSteps: [tick] } },
    ]);
  });

  test('a task finished before a required step arrived is taken, flagged', async () => {
    const { office, phone } = await phoneWithTask();
    await office.push('tasks', aTask({ checklist: [{ ...poster, required: true }] }));
    await phone.changeTask('t1', { state: 'done' });
    expect(await office.feed()).toMatchObject([{ flags: ['requiredStepsOpen'] }]);
  });
});

describe('a task that the rep made', () => {
  test("reaches the feed and the rep's other phone", async () => {
    const { office, phone, signIn } = await phoneWithTask();
    const task = anOwnTask({ followUpOf: 't1', checklist: [poster] });

    await phone.post('/tasks', task);

    expect(await office.feed()).toMatchObject([{ entityId: task.id, body: task }]);
    expect(await pulledTask(await signIn())).toMatchObject({
      ...task,
      userId: 'anna',
      state: 'open',
    });
  });

  test('is taken, flagged, when its customer was reassigned meanwhile', async () => {
    const { office, phone } = await phoneWithTask();
    await office.push('customers', aCustomer({ userId: 'anna' }));
    await office.push('customers', aCustomer({ userId: 'ben' }));
    await phone.post('/tasks', anOwnTask({ customerId: 'c1' }));
    expect(await office.feed()).toMatchObject([{ flags: ['customerReassigned'] }]);
  });

  test('is taken, flagged, when the rep changed department meanwhile', async () => {
    const { office, phone } = await phoneWithTask();
    await office.push('customers', aCustomer({ departmentId: 'north' }));
    await office.push('users', aUser('anna', { departmentId: 'north' }));
    await office.push('users', aUser('anna', { departmentId: 'south' }));
    await phone.post('/tasks', anOwnTask({ customerId: 'c1' }));
    expect(await office.feed()).toMatchObject([{ flags: ['customerReassigned'] }]);
  });

  test("is no way to see another rep's customer", async () => {
    const { office, phone } = await phoneWithTask();
    await office.push('customers', aCustomer({ userId: 'ben' }));
    expect((await phone.post('/tasks', anOwnTask({ customerId: 'c1' }))).status).toBe(422);
  });
});
