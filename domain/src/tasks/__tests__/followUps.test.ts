import { describe, expect, it } from 'vitest';

import { followUpDates, followUpFor } from '../followUps';
import { aStep, aTask, TODAY } from './builders';

const THURSDAY = 4;

describe('a follow-up', () => {
  it('carries only the unticked steps, required or not as they were', () => {
    const checklist = [aStep('A', { done: true }), aStep('B', { required: true }), aStep('C')];

    expect(followUpFor(aTask({ checklist }), 'new', TODAY).checklist).toEqual([
      aStep('B', { required: true }),
      aStep('C'),
    ]);
  });

  it('is the same visit on the chosen day, linked to the original', () => {
    const visit = { title: 'Collect debt', customerId: 'deli', instructions: 'Ask for Ann' };

    expect(followUpFor(aTask({ id: 'old', ...visit }), 'new', '2027-01-14')).toMatchObject({
      ...visit,
      dueDate: '2027-01-14',
      followUpOf: 'old',
    });
  });
});

describe('the route day offered for a follow-up', () => {
  it('is a week on when today is the customer’s route day', () => {
    expect(followUpDates(TODAY, THURSDAY, TODAY).routeDay).toBe('2027-01-14');
  });

  it('lies ahead however long the task has been overdue', () => {
    expect(followUpDates('2026-12-01', THURSDAY, TODAY).routeDay).toBe('2027-01-14');
  });

  it('comes after a visit that is called off ahead of its day', () => {
    expect(followUpDates('2027-01-14', THURSDAY, TODAY).routeDay).toBe('2027-01-21');
  });

  it('is none for a customer who is on no route', () => {
    expect(followUpDates(TODAY, null, TODAY).routeDay).toBeNull();
  });
});
