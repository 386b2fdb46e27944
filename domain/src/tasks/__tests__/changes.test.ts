import { describe, expect, it } from 'vitest';

import { withWorkKept } from '../changes';
import { aStep, aTask } from './builders';

const TICK = { done: true, doneAt: '2027-01-07T09:51:00.000Z' };

describe('withWorkKept', () => {
  it('takes the title, date, customer and plan from the office', () => {
    const office = { title: 'Renamed', dueDate: '2027-01-09', customerId: 'c2', planId: 'south' };

    expect(withWorkKept(aTask(office), aTask())).toMatchObject(office);
  });

  it('takes the notes, state and reason from the rep', () => {
    const work = { notes: 'Shutters down', state: 'notDone', reason: 'Closed' };

    expect(withWorkKept(aTask(), aTask(work))).toMatchObject(work);
  });

  it('keeps a tick on a step that the office reworded', () => {
    const fromOffice = aTask({ checklist: [aStep('A', { label: 'Reworded' })] });
    const work = aTask({ checklist: [aStep('A', TICK)] });

    expect(withWorkKept(fromOffice, work).checklist).toEqual([
      aStep('A', { label: 'Reworded', ...TICK }),
    ]);
  });

  it('has the steps that the office lists, in its order', () => {
    const fromOffice = aTask({ checklist: [aStep('added'), aStep('kept')] });
    const work = aTask({ checklist: [aStep('kept'), aStep('removed', TICK)] });

    expect(withWorkKept(fromOffice, work).checklist).toEqual([aStep('added'), aStep('kept')]);
  });
});
