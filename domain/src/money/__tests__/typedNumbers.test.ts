import { expect, test } from 'vitest';

import { readTypedAmount, readTypedDiscount, readTypedQuantity } from '../typedNumbers';

test.each(['12,50', '12.5', ' 12.50 '])('"%s" is the amount 12.50', (text) => {
  expect(readTypedAmount(text)).toEqual({ ok: true, value: '12.50' });
});

test.each([
  ['12.505', 'Use at most 2 decimal places'],
  ['1e3', 'Type the amount in digits, such as 12.50'],
  ['-5', "The amount can't be negative"],
  ['0,00', 'The amount must be more than zero'],
  ['', 'Enter the amount'],
])('the amount "%s" gets "%s"', (text, message) => {
  expect(readTypedAmount(text)).toEqual({ ok: false, message });
});

test('a weighted product takes grams', () => {
  expect(readTypedQuantity(',255', { weighted: true })).toEqual({ ok: true, value: '0.255' });
});

test.each(['1.5', '1,000'])('"%s" is not a number of pieces', (text) => {
  expect(readTypedQuantity(text, { weighted: false })).toEqual({
    ok: false,
    message: 'Enter a whole number',
  });
});

test('a barcode typed as a quantity is refused', () => {
  expect(readTypedQuantity('5901234123457', { weighted: false }).ok).toBe(false);
});

test('a blank discount is none', () => {
  expect(readTypedDiscount(' ')).toEqual({ ok: true, value: '0' });
});

test('a discount above 100 is refused', () => {
  expect(readTypedDiscount('100.01')).toEqual({
    ok: false,
    message: "The discount can't be more than 100",
  });
});
