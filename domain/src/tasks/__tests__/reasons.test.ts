import { describe, expect, it } from 'vitest';

import { describeReason, findReasonProblem, reasonChoices } from '../reasons';

describe('reasonChoices', () => {
  it('offers a default list when the company has none', () => {
    expect(reasonChoices([])).toContain('Closed');
  });

  it('ends the company’s list with one "Other"', () => {
    expect(reasonChoices(['Other', 'Roadworks'])).toEqual(['Roadworks', 'Other']);
  });
});

describe('findReasonProblem', () => {
  it('accepts a listed reason without details', () => {
    expect(findReasonProblem({ reason: 'Closed' })).toBeNull();
  });

  it('takes spaces for no reason', () => {
    expect(findReasonProblem({ reason: '  ' })).toMatchObject({ field: 'reason' });
  });

  it('needs more than spaces to explain "Other"', () => {
    expect(findReasonProblem({ reason: 'Other', reasonDetails: ' ' })).toMatchObject({
      field: 'reasonDetails',
    });
  });
});

describe('describeReason', () => {
  it.each([
    [{ reason: 'Closed' }, 'Closed'],
    [{ reason: 'Closed', reasonDetails: 'Back on Monday' }, 'Closed: Back on Monday'],
    [{ reason: 'Other', reasonDetails: 'Road flooded' }, 'Road flooded'],
  ])('reads %o as "%s"', (outcome, text) => {
    expect(describeReason(outcome)).toBe(text);
  });
});
