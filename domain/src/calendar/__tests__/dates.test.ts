import { expect, test } from 'vitest';

import { nextRouteDate, plusDays, weekdayOf, weekOf } from '../dates';

test('route day 1 is Monday', () => {
  expect(weekdayOf('2027-01-04')).toBe(1);
});

test('adding days crosses the end of a year', () => {
  expect(plusDays('2026-12-31', 1)).toBe('2027-01-01');
});

test('a Sunday ends its week', () => {
  const week = weekOf('2027-01-10');

  expect([week[0], week[6]]).toEqual(['2027-01-04', '2027-01-10']);
});

test('the next route day can be later in the same week', () => {
  expect(nextRouteDate('2027-01-07', 5)).toBe('2027-01-08');
});

test('on the route day itself, the next one is a week away', () => {
  expect(nextRouteDate('2027-01-07', 4)).toBe('2027-01-14');
});
