import { aCustomer, aPlan, aTask, startDay, steps, TODAY } from '@vanround/dev/testing';
import { calendarIn, weekOf } from '@vanround/domain';

import { readDaysWithOpenTasks, readTasksDueOn, readTodaysTasks, searchTasks } from '../lists';
import { markDone } from '../markDone';
import { readLastVisitNote, readTask } from '../reads';
import { saveNotes } from '../saveNotes';
import { toggleStep } from '../toggleStep';

const YESTERDAY = '2027-01-06';
const TOMORROW = '2027-01-08';
const DUBLIN = calendarIn('Europe/Dublin');

const idsOf = (tasks) => tasks.map((task) => task.id);

test('today’s list starts with what is overdue, and leaves out what is due later', async () => {
  const { phone } = await startDay({
    tasks: [
      aTask({ id: 'due' }),
      aTask({ id: 'later', dueDate: TOMORROW }),
      aTask({ id: 'overdue', dueDate: '2026-03-01' }),
    ],
  });

  expect(idsOf(await readTodaysTasks(phone.db, TODAY, DUBLIN))).toEqual(['overdue', 'due']);
});

test('an overdue task stays on the list for the day on which it is finished', async () => {
  const { phone } = await startDay({ tasks: [aTask({ id: 'late', dueDate: YESTERDAY })] });

  await markDone(phone.store, 'late');

  expect(idsOf(await readTodaysTasks(phone.db, TODAY, DUBLIN))).toEqual(['late']);
  expect(await readTodaysTasks(phone.db, TOMORROW, DUBLIN)).toEqual([]);
});

test('stops come in the order of their positions', async () => {
  const { phone } = await startDay({
    plans: [aPlan({ id: 'north' })],
    tasks: [10, null, 2].map((position) => aTask({ planId: 'north', position })),
  });

  const tasks = await readTasksDueOn(phone.db, TODAY);

  expect(tasks.map((task) => task.position)).toEqual([2, 10, null]);
});

test('a listed task counts its ticked steps', async () => {
  const { phone } = await startDay({
    tasks: [aTask({ id: 't', checklist: steps('A', 'B', 'C') })],
  });

  await toggleStep(phone.store, { taskId: 't', stepId: 'B' });

  expect(await readTasksDueOn(phone.db, TODAY)).toMatchObject([{ stepsDone: 1, stepCount: 3 }]);
});

test('a task that the office deleted leaves the list', async () => {
  const { phone, office } = await startDay({
    tasks: [aTask({ id: 'kept' }), aTask({ id: 'gone' })],
  });

  await office.remove('tasks', ['gone']);
  await phone.syncNow();

  expect(idsOf(await readTasksDueOn(phone.db, TODAY))).toEqual(['kept']);
});

test('a deleted task that the office pushes again comes back', async () => {
  const task = aTask({ id: 'back' });
  const { phone, office } = await startDay({ tasks: [task] });
  await office.remove('tasks', ['back']);
  await phone.syncNow();

  await office.push('tasks', [task]);
  await phone.syncNow();

  expect(idsOf(await readTasksDueOn(phone.db, TODAY))).toEqual(['back']);
});

test('a day is marked only while it has open tasks', async () => {
  const { phone } = await startDay({ tasks: [aTask({ id: 't' }), aTask({ dueDate: TOMORROW })] });

  await markDone(phone.store, 't');

  expect(await readDaysWithOpenTasks(phone.db, weekOf(TODAY))).toEqual([TOMORROW]);
});

test('a search takes words from the title and the customer, without accents', async () => {
  const { phone } = await startDay({
    customers: [aCustomer({ id: 'shop', name: 'Żabka Łódź' })],
    tasks: [
      aTask({ id: 'both', title: 'Check chiller', customerId: 'shop' }),
      aTask({ title: 'Check chiller' }),
      aTask({ title: 'Take an order', customerId: 'shop' }),
    ],
  });

  expect(idsOf(await searchTasks(phone.db, { query: 'lodz chiller', limit: 9 }))).toEqual(['both']);
});

test('a search lists open tasks before finished ones', async () => {
  const { phone } = await startDay({
    tasks: [aTask({ id: 'done' }), aTask({ id: 'open', dueDate: TOMORROW })],
  });
  await markDone(phone.store, 'done');

  const found = await searchTasks(phone.db, { query: 'order', limit: 9 });

  expect(idsOf(found)).toEqual(['open', 'done']);
});

test('the last visit note is the latest that says anything', async () => {
  const notesByVisit = { first: 'Old news', second: 'Use the side door', third: ' \n' };
  const { phone } = await startDay({
    customers: [aCustomer({ id: 'deli' })],
    tasks: ['first', 'second', 'third', 'now'].map((id) => aTask({ id, customerId: 'deli' })),
  });
  phone.network.goOffline();
  for (const [taskId, notes] of Object.entries(notesByVisit)) {
    await saveNotes(phone.store, { taskId, notes });
    await markDone(phone.store, taskId);
    phone.clock.advance(60_000);
  }

  const note = await readLastVisitNote(phone.db, await readTask(phone.db, 'now'));

  expect(note.notes).toBe('Use the side door');
});
