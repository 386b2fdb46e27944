import { expect, test } from 'vitest';

import { aDocument, aLine } from '../../__tests__/builders';
import { originsOf, quantityLeft } from '..';

const sale = aDocument({ lines: [aLine('A', 3, { unitNet: '1000.00', discountPct: '10' })] });
const [origin] = originsOf(sale.lines, []);

test("a return refunds the price that was paid, not today's", () => {
  const lines = [aLine('A', 1, { unitNet: '1100.00', origin })];

  expect(aDocument({ type: 'return', lines }).totalNet).toBe('900.00');
});

test('what has been returned is no longer left to return', () => {
  const firstReturn = aDocument({ type: 'return', lines: [aLine('A', 1, { origin })] });

  expect(originsOf(sale.lines, firstReturn.lines).map(quantityLeft)).toEqual(['2']);
});

test('a copy keeps the earlier price for a larger quantity too', () => {
  const lines = [aLine('A', 4, { unitNet: '1100.00', origin })];

  expect(aDocument({ lines })).toMatchObject({ totalNet: '3600.00', totalVat: '828.00' });
});
