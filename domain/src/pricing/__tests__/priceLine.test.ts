import { describe, expect, test } from 'vitest';

import { aDocument, aLine } from '../../__tests__/builders';
import { decimal } from '../../money';
import { isBelowMargin, minimumPrice, priceLine, termsOf, vatSummaryOf } from '..';

test.each([
  ['2', '10.00', '5', '0', 'net', ['19.00', '4.37', '23.37']],
  ['1', '10.00', '5', '10', 'net', ['8.55', '1.97', '10.52']],
  ['7', '0.99', '5', '0', 'net', ['6.58', '1.51', '8.09']],
  ['7', '0.99', '5', '0', 'gross', ['6.59', '1.51', '8.10']],
  ['1', '1.005', '0', '0', 'net', ['1.01', '0.23', '1.24']],
])(
  '%s × %s with rebate %s and discount %s, in %s mode',
  (qty, netPrice, rebatePct, discountPct, priceMode, [lineNet, lineVat, lineGross]) => {
    const amounts = priceLine({ priceMode, netPrice, qty, rebatePct, discountPct, vatRate: '23' });

    expect(amounts).toEqual({ lineNet, lineVat, lineGross });
  },
);

test('the VAT summary has one row a rate, however the rate is written', () => {
  const { lines } = aDocument({
    lines: [aLine('A', 1, { vatRate: '5' }), aLine('B', 1), aLine('C', 1, { vatRate: '23.00' })],
  });

  expect(vatSummaryOf(lines)).toEqual([
    { vatRate: '23', totalNet: '20.00', totalVat: '4.60', totalGross: '24.60' },
    { vatRate: '5', totalNet: '10.00', totalVat: '0.50', totalGross: '10.50' },
  ]);
});

describe('rebates', () => {
  const coffee = { id: 'coffee', categoryId: 'drinks' };
  const onDrinks = { productId: null, categoryId: 'drinks', percent: '10' };
  const onCoffee = { productId: 'coffee', categoryId: null, percent: '5' };

  test("a product's own rule comes before its category's", () => {
    expect(termsOf(coffee, [onDrinks, onCoffee]).rebatePct).toBe('5');
  });

  test("a product without a rule takes its category's", () => {
    expect(termsOf(coffee, [onDrinks]).rebatePct).toBe('10');
  });

  test("a product without a category doesn't take another product's rule", () => {
    expect(termsOf({ id: 'tea', categoryId: null }, [onCoffee]).rebatePct).toBe('0');
  });
});

describe.each([
  ['normal', '9.60', '9.5999'],
  ['commercial', '10.00', '9.9999'],
])('a %s margin of 20%% on a cost of 8.00', (marginType, minimum, justBelow) => {
  const rule = { marginType, minMarginPct: '20' };

  test(`gives a minimum of ${minimum}`, () => {
    expect(minimumPrice('8.00', rule)).toBe(minimum);
  });

  test('passes a price exactly on the minimum', () => {
    expect(isBelowMargin(decimal(minimum), '8.00', rule)).toBe(false);
  });

  test('blocks a price just below it', () => {
    expect(isBelowMargin(decimal(justBelow), '8.00', rule)).toBe(true);
  });
});

test('a minimum between two cents is shown as the higher one', () => {
  expect(minimumPrice('1.00', { marginType: 'commercial', minMarginPct: '25' })).toBe('1.34');
});
