import { expect, test } from 'vitest';

import { calendarIn } from '../zones';

test('at 16:01 on 7 January in Vancouver it is still 7 January', () => {
  expect(calendarIn('America/Vancouver').dateOf('2027-01-08T00:01:00Z')).toBe('2027-01-07');
});

test('the hour after midnight is 0', () => {
  expect(calendarIn('Europe/Warsaw').hourOf(new Date('2027-01-06T23:30:00Z'))).toBe(0);
});

test.each([
  ['Europe/Dublin', '2027-07-01', '2027-06-30T23:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-07', '2027-01-06T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-07', '2027-01-06T10:00:00.000Z'],
])('in %s, %s starts at %s', (timeZone, date, start) => {
  expect(calendarIn(timeZone).startOf(date).toISOString()).toBe(start);
});

test('a day whose midnight is skipped by summer time starts at 01:00', () => {
  const santiago = calendarIn('America/Santiago');

  expect(santiago.hourOf(santiago.startOf('2024-09-08'))).toBe(1);
});
