import { aPlan, aTask, startDay, steps, TODAY } from '@vanround/dev/testing';
import { calendarIn, weekOf } from '@vanround/domain';

import { readDaysWithOpenTasks, readTasksDueOn, readTodaysTasks } from '../lists';
import { markDone } from '../markDone';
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
