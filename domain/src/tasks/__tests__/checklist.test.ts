import { describe, expect, it } from 'vitest';

import { missingSteps, withStepToggled } from '../checklist';
import { aStep } from './builders';

const NOW = new Date('2027-01-07T09:51:00.000Z');

describe('withStepToggled', () => {
  it('ticks only the chosen step, with its time', () => {
    expect(withStepToggled([aStep('A'), aStep('B')], 'B', NOW)).toEqual([
      aStep('A'),
      aStep('B', { done: true, doneAt: '2027-01-07T09:51:00.000Z' }),
    ]);
  });

  it('forgets the time when a tick is taken back', () => {
    const ticked = aStep('A', { done: true, doneAt: '2027-01-07T09:00:00.000Z' });

    expect(withStepToggled([ticked], 'A', NOW)).toEqual([aStep('A')]);
  });
});

describe('missingSteps', () => {
  it('names the required steps that are not ticked, and no others', () => {
    const checklist = [
      aStep('optional'),
      aStep('ticked', { required: true, done: true }),
      aStep('missing', { required: true }),
    ];

    expect(missingSteps(checklist).map((step) => step.id)).toEqual(['missing']);
  });
});
