import { expect, test } from 'vitest';

import { amountField, dateField, textField } from '../fields';

test('text keeps emoji and markup as they are', () => {
  expect(textField(50).parse('<b>Żabka</b> "🚚"')).toBe('<b>Żabka</b> "🚚"');
});

test.each([
  ['a NUL', 'a\0b'],
  ['half an emoji', '🚚'.slice(0, 1)],
])('text with %s is refused', (_, text) => {
  expect(textField(50).safeParse(text).success).toBe(false);
});

test.each(['12.505', '1e3', '-5', '', '1234567890123'])('"%s" is not an amount', (text) => {
  expect(amountField.safeParse(text).success).toBe(false);
});

test.each(['2027-02-30', '0000-01-01', '07.01.2027'])('%s is not a date', (text) => {
  expect(dateField.safeParse(text).success).toBe(false);
});
