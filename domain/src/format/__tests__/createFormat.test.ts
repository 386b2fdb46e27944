import { expect, test } from 'vitest';

import { createFormat } from '../createFormat';

const dublin = createFormat({ locale: 'en-IE', currency: 'EUR', timeZone: 'Europe/Dublin' });
const warsaw = createFormat({ locale: 'pl-PL', currency: 'PLN', timeZone: 'Europe/Warsaw' });

test("money follows the company's locale and currency", () => {
  expect(warsaw.money('12.5')).toBe('12,50\u00a0zł');
});

test('the largest amount keeps its cents', () => {
  expect(dublin.money('999999999999.99')).toBe('€999,999,999,999.99');
});

test("a time is shown in the company's zone", () => {
  expect(warsaw.time('2027-01-07T08:42:00Z')).toBe('09:42');
});

test.each([
  ['2027-01-06', 'Yesterday'],
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-05', 'Tue 5 Jan'],
])('on 7 January, %s is "%s"', (date, words) => {
  expect(dublin.relativeDay(date, '2027-01-07')).toBe(words);
});
