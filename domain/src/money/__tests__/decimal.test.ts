import { expect, test } from 'vitest';

import { toAmount } from '../decimal';

test.each([
  ['1.005', '1.01'],
  ['-1.005', '-1.01'],
])('the half in %s rounds away from zero', (exact, rounded) => {
  expect(toAmount(exact)).toBe(rounded);
});

test('an amount that rounds to nothing has no minus sign', () => {
  expect(toAmount('-0.001')).toBe('0.00');
});
