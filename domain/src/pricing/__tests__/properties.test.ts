import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { aDocument, aLine, aPromotion } from '../../__tests__/builders';
import { originsOf, totalsOf } from '..';

// Each test prices 500 drafts, which a busy machine may not manage in the usual five seconds.
vi.setConfig({ testTimeout: 30_000 });

const PRODUCTS = ['A', 'B', 'C', 'D', 'E'];
const gifts = PRODUCTS.map((id) => aLine(id, 0));

const withPlaces = (places, min, max) =>
  fc.integer({ min, max }).map((units) => (units / 10 ** places).toFixed(places));
const cents = (amount) => Number(amount.replace('.', ''));
const centsIn = (lines, field) => lines.reduce((total, line) => total + cents(line[field]), 0);

const anyLine = fc
  .record({
    productId: fc.constantFrom(...PRODUCTS),
    qty: fc.oneof(withPlaces(0, 1, 20), withPlaces(3, 1, 20_000)),
    unitNet: withPlaces(4, 0, 300_000),
    vatRate: fc.constantFrom('0', '5', '13.5', '23'),
    rebatePct: fc.constantFrom('0', '5', '12.5'),
    discountPct: fc.constantFrom('0', '0', '3.33', '100'),
  })
  .map((line) => aLine(line.productId, line.qty, line));

const anyPromotion = fc
  .tuple(
    fc.dictionary(fc.constantFrom(...PRODUCTS), fc.integer({ min: 1, max: 4 }), {
      minKeys: 1,
      maxKeys: 3,
    }),
    fc.constantFrom('percent', 'fixedPrice', 'freeItem'),
    withPlaces(2, 0, 10_000),
    fc.record({ id: fc.uuid() }),
  )
  .map((terms) => aPromotion(...terms));

const anyDraft = fc.record({
  priceMode: fc.constantFrom('net', 'gross'),
  lines: fc.uniqueArray(anyLine, { selector: (line) => line.productId, minLength: 1 }),
  promotions: fc.uniqueArray(anyPromotion, { selector: (promotion) => promotion.id, maxLength: 6 }),
  gifts: fc.constant(gifts),
});

function forAll(...arbitrariesAndCheck) {
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 7, numRuns: 500 });
}

test('net plus VAT is gross on every line', () => {
  forAll(anyDraft, (draft) => {
    for (const line of aDocument(draft).lines) {
      expect(cents(line.lineNet) + cents(line.lineVat)).toBe(cents(line.lineGross));
    }
  });
});

test('totals equal their lines', () => {
  forAll(anyDraft, (draft) => {
    const { lines, totalNet, totalVat, totalGross } = aDocument(draft);

    expect([totalNet, totalVat, totalGross].map(cents)).toEqual(
      ['lineNet', 'lineVat', 'lineGross'].map((field) => centsIn(lines, field)),
    );
  });
});

test('the order of lines and promotions never changes a total', () => {
  forAll(anyDraft, (draft) => {
    const lines = [...draft.lines].reverse();
    const promotions = [...draft.promotions].reverse();

    expect(totalsOf(aDocument({ ...draft, lines, promotions }).lines)).toEqual(
      totalsOf(aDocument(draft).lines),
    );
  });
});

test('a promotion never raises a total', () => {
  forAll(anyDraft, (draft) => {
    const promoted = aDocument(draft);
    const normal = aDocument({ ...draft, promotions: [] });

    expect(cents(promoted.totalNet)).toBeLessThanOrEqual(cents(normal.totalNet));
    expect(cents(promoted.totalGross)).toBeLessThanOrEqual(cents(normal.totalGross));
  });
});

/** Returns every line of the sale in nearly equal steps, and gives all the returned lines. */
function returnInSteps(sale, steps) {
  const returned = [];
  const thousandthsBy = (step, qty) => Math.floor((Math.round(qty * 1000) * step) / steps);

  for (let step = 1; step <= steps; step++) {
    const lines = originsOf(sale.lines, returned).map((origin) => {
      const { productId, qty } = origin.line;
      const thousandths = thousandthsBy(step, qty) - thousandthsBy(step - 1, qty);
      return aLine(productId, thousandths / 1000, { origin });
    });
    returned.push(...aDocument({ type: 'return', lines }).lines);
  }
  return returned;
}

const anySteps = fc.integer({ min: 1, max: 9 });

test('returning everything, in any number of steps, refunds exactly the original', () => {
  forAll(anyDraft, anySteps, (draft, steps) => {
    const sale = aDocument(draft);

    expect(totalsOf(returnInSteps(sale, steps))).toEqual(totalsOf(sale.lines));
  });
});

test('no step of a return has a negative amount', () => {
  forAll(anyDraft, anySteps, (draft, steps) => {
    const returned = returnInSteps(aDocument(draft), steps);
    const amounts = returned.flatMap((line) => [cents(line.lineNet), cents(line.lineVat)]);

    expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
  });
});
