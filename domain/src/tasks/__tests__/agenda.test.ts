import { describe, expect, it } from 'vitest';

import { agendaOf, dueTasksOf, isNextStop, isOverdue, tallyTasks, taskAfter } from '../agenda';
import { aTask, TODAY } from './builders';

const idsOf = (tasks) => tasks.map((task) => task.id);

describe('isOverdue', () => {
  it('holds for an open task from an earlier day', () => {
    expect(isOverdue(aTask({ dueDate: '2027-01-06' }), TODAY)).toBe(true);
  });

  it('does not hold on the due date itself', () => {
    expect(isOverdue(aTask({ dueDate: TODAY }), TODAY)).toBe(false);
  });

  it('does not hold once the task is finished', () => {
    expect(isOverdue(aTask({ dueDate: '2027-01-06', state: 'notDone' }), TODAY)).toBe(false);
  });
});

describe('tallyTasks', () => {
  it('counts both done and not done as finished', () => {
    const tasks = ['open', 'done', 'done', 'notDone'].map((state) => aTask({ state }));

    expect(tallyTasks(tasks)).toEqual({ open: 1, done: 2, notDone: 1, finished: 3, all: 4 });
  });
});

describe('a day’s agenda', () => {
  it('lists an overdue stop apart from its plan', () => {
    const agenda = agendaOf([aTask({ id: 'late', planId: 'north', dueDate: '2027-01-05' })], TODAY);

    expect(idsOf(agenda.overdue)).toEqual(['late']);
    expect(agenda.plans).toEqual([]);
  });

  it('puts the stops of plans before tasks outside a plan', () => {
    const tasks = [aTask({ id: 'errand' }), aTask({ id: 'stop', planId: 'north' })];

    expect(idsOf(dueTasksOf(agendaOf(tasks, TODAY)))).toEqual(['stop', 'errand']);
  });

  it('counts finished stops in their plan’s progress', () => {
    const tasks = [aTask({ planId: 'north', state: 'done' }), aTask({ planId: 'north' })];

    expect(agendaOf(tasks, TODAY).plans[0].tally).toMatchObject({ finished: 1, all: 2 });
  });

  it('marks the first open stop of each plan as next', () => {
    const tasks = [
      aTask({ id: 'north 1', planId: 'north', state: 'done' }),
      aTask({ id: 'north 2', planId: 'north' }),
      aTask({ id: 'north 3', planId: 'north' }),
      aTask({ id: 'south 1', planId: 'south' }),
    ];
    const agenda = agendaOf(tasks, TODAY);

    expect(idsOf(tasks.filter((task) => isNextStop(task, agenda)))).toEqual(['north 2', 'south 1']);
  });

  it('lists what was finished last at the top of the finished tasks', () => {
    const tasks = [
      aTask({ id: 'early', state: 'done', finishedAt: '2027-01-07T08:00:00.000Z' }),
      aTask({ id: 'late', state: 'notDone', finishedAt: '2027-01-07T11:00:00.000Z' }),
    ];

    expect(idsOf(agendaOf(tasks, TODAY).finished)).toEqual(['late', 'early']);
  });
});

describe('the task after a finished stop', () => {
  const aStop = (id) => aTask({ id, planId: 'north' });
  const finished = aTask({ id: 'finished', planId: 'north', state: 'done' });
  const errand = aTask({ id: 'errand' });
  const overdue = aTask({ id: 'overdue', dueDate: '2027-01-05' });

  it('is the one that follows it in the plan', () => {
    const tasks = [overdue, aStop('skipped'), finished, aStop('onward'), errand];

    expect(taskAfter(finished, tasks, TODAY).id).toBe('onward');
  });

  it('is a skipped stop once the end of the plan is reached', () => {
    expect(taskAfter(finished, [aStop('skipped'), finished, errand], TODAY).id).toBe('skipped');
  });

  it('is another task of the day once the plan is finished', () => {
    expect(taskAfter(finished, [overdue, finished, errand], TODAY).id).toBe('errand');
  });

  it('is an overdue task when nothing else is left', () => {
    expect(taskAfter(finished, [overdue, finished], TODAY).id).toBe('overdue');
  });

  it('is none at the end of the day', () => {
    expect(taskAfter(finished, [finished], TODAY)).toBeNull();
  });
});
