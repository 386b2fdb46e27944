import { describe, expect, test } from 'vitest';

import { aDocument, aLine, aPromotion, TODAY } from '../../__tests__/builders';

const netsOf = (document) => document.lines.map((line) => line.lineNet);
const promotionsOn = (document) => document.lines.map((line) => line.promotionId);

describe('3 of A, 10% off', () => {
  const promotion = aPromotion({ A: 3 }, 'percent', '10');

  test.each([
    [2, '20.00'],
    [3, '27.00'],
    [4, '37.00'],
    [6, '54.00'],
  ])('%i cost %s', (qty, net) => {
    expect(aDocument({ lines: [aLine('A', qty)], promotions: [promotion] }).totalNet).toBe(net);
  });

  test('applies after the rebate', () => {
    const lines = [aLine('A', 3, { rebatePct: '5' })];

    expect(aDocument({ lines, promotions: [promotion] }).totalNet).toBe('25.65');
  });

  test.each([
    ['applies on its first day', { validFrom: TODAY }, '27.00'],
    ['applies on its last day', { validTo: TODAY }, '27.00'],
    ["doesn't apply the day before it starts", { validFrom: '2027-01-08' }, '30.00'],
    ["doesn't apply the day after it ends", { validTo: '2027-01-06' }, '30.00'],
  ])('%s', (_, dates, net) => {
    const promotions = [{ ...promotion, ...dates }];

    expect(aDocument({ lines: [aLine('A', 3)], promotions }).totalNet).toBe(net);
  });

  test("doesn't lower a return that has no original", () => {
    const document = aDocument({ type: 'return', lines: [aLine('A', 3)], promotions: [promotion] });

    expect(document.totalNet).toBe('30.00');
  });
});

describe('a fixed price', () => {
  const lines = [aLine('A', 2), aLine('B', 1, { unitNet: '5.00' })];

  test('is spread over the lines by value', () => {
    const promotions = [aPromotion({ A: 2, B: 1 }, 'fixedPrice', '20.00')];

    expect(netsOf(aDocument({ lines, promotions }))).toEqual(['16.00', '4.00']);
  });

  test("adds up to the cent when it doesn't divide evenly", () => {
    const document = aDocument({
      lines: [aLine('A', 1), aLine('B', 1), aLine('C', 1)],
      promotions: [aPromotion({ A: 1, B: 1, C: 1 }, 'fixedPrice', '20.00')],
    });

    expect(document.totalNet).toBe('20.00');
  });

  test('is not applied when it would cost more', () => {
    const promotions = [aPromotion({ A: 2, B: 1 }, 'fixedPrice', '26.00')];

    expect(promotionsOn(aDocument({ lines, promotions }))).toEqual([null, null]);
  });

  test('is not applied when only rounding would make it cost more', () => {
    const document = aDocument({
      lines: ['A', 'B', 'C'].map((id) => aLine(id, 1, { unitNet: '3.334' })),
      promotions: [aPromotion({ A: 1, B: 1, C: 1 }, 'fixedPrice', '10.00')],
    });

    expect(document.totalNet).toBe('9.99');
  });
});

describe('3 of A, 1 free', () => {
  const gifts = [aLine('A', 0), aLine('B', 0)];
  const withFreeB = aPromotion({ A: 3 }, 'freeItem', '1', { rewardProductId: 'B' });

  test('seven A bring two B on a line at 0.00', () => {
    const { lines } = aDocument({ lines: [aLine('A', 7)], promotions: [withFreeB], gifts });

    expect(lines[1]).toMatchObject({ productId: 'B', qty: '2', lineGross: '0.00', isFree: true });
  });

  test('gives the first required product when it names no other', () => {
    const promotions = [aPromotion({ A: 3 }, 'freeItem', '1')];
    const { lines } = aDocument({ lines: [aLine('A', 3)], promotions, gifts });

    expect(lines[1]).toMatchObject({ productId: 'A', qty: '1', isFree: true });
  });

  test("doesn't apply once the free product has been deleted", () => {
    const document = aDocument({ lines: [aLine('A', 3)], promotions: [withFreeB], gifts: [] });

    expect(promotionsOn(document)).toEqual([null]);
  });
});

describe('competing promotions', () => {
  const lines = [aLine('A', 3), aLine('B', 1)];

  test('the larger saving takes its products from the other', () => {
    const promotions = [
      aPromotion({ A: 1, B: 1 }, 'percent', '10', { id: 'small' }),
      aPromotion({ A: 2 }, 'percent', '20', { id: 'large' }),
    ];

    expect(promotionsOn(aDocument({ lines, promotions }))).toEqual(['large', null]);
  });

  test('a tie goes to the lower id', () => {
    const promotions = ['10', '9'].map((id) => aPromotion({ A: 3 }, 'percent', '10', { id }));

    expect(promotionsOn(aDocument({ lines, promotions }))).toEqual(['9', null]);
  });

  test('those on different products both apply', () => {
    const promotions = [
      aPromotion({ A: 3 }, 'percent', '10', { id: 'onA' }),
      aPromotion({ B: 1 }, 'percent', '10', { id: 'onB' }),
    ];

    expect(promotionsOn(aDocument({ lines, promotions }))).toEqual(['onA', 'onB']);
  });
});
