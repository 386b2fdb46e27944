import { describe, expect, it } from 'vitest';

import { calendarIn } from '../../calendar';
import { canReopen } from '../states';

describe('a task finished at 16:01 on 7 January in Vancouver', () => {
  const task = { finishedAt: '2027-01-08T00:01:00.000Z' };
  const vancouver = calendarIn('America/Vancouver');

  it('can be reopened on the 7th', () => {
    expect(canReopen(task, '2027-01-07', vancouver)).toBe(true);
  });

  it('cannot be reopened on the 8th', () => {
    expect(canReopen(task, '2027-01-08', vancouver)).toBe(false);
  });
});
