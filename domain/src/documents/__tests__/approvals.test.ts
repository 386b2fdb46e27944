import { describe, expect, test } from 'vitest';

import { aDocument, aLine, aPromotion } from '../../__tests__/builders';
import { checkApprovals, creditExcess } from '..';

function missingFor(document, customer = null) {
  const margin = { marginType: 'normal', minMarginPct: '20' };
  const costPrices = new Map([['A', '8.00']]);
  const { missing } = checkApprovals(aDocument(document), { margin, costPrices, customer });
  return missing.map((request) => request.kind);
}

describe('with a minimum price of 9.60', () => {
  const discounted = (discountPct) => [aLine('A', 3, { discountPct })];
  const approvals = [{ kind: 'margin', productId: 'A', amount: '9.0000' }];

  test('a discount that goes below it takes the PIN', () => {
    expect(missingFor({ lines: discounted('10') })).toEqual(['margin']);
  });

  test('an approval covers the line at that price', () => {
    expect(missingFor({ lines: discounted('10'), approvals })).toEqual([]);
  });

  test('lowering an approved price asks again', () => {
    expect(missingFor({ lines: discounted('11'), approvals })).toEqual(['margin']);
  });

  test.each([
    ['percent', '50'],
    ['freeItem', '1'],
  ])("the office's %s promotion doesn't count against it", (rewardType, rewardValue) => {
    const promotions = [aPromotion({ A: 3 }, rewardType, rewardValue)];

    expect(missingFor({ lines: discounted('0'), promotions, gifts: [aLine('A', 0)] })).toEqual([]);
  });
});

describe('a sale of 12.30', () => {
  const nearLimit = { balance: '87.71', creditLimit: '100.00' };

  test.each(['credit', 'transfer'])('on %s past the limit takes the PIN', (paymentMethod) => {
    expect(missingFor({ paymentMethod }, nearLimit)).toEqual(['creditLimit']);
  });

  test('that ends exactly on the limit passes', () => {
    expect(missingFor({ paymentMethod: 'credit' }, { ...nearLimit, balance: '87.70' })).toEqual([]);
  });

  test('gets no credit under a limit of 0', () => {
    const customer = { balance: '0', creditLimit: '0' };

    expect(missingFor({ paymentMethod: 'credit' }, customer)).toEqual(['creditLimit']);
  });

  test('for cash ignores the limit', () => {
    expect(missingFor({ paymentMethod: 'cash' }, nearLimit)).toEqual([]);
  });

  test('only warns when it is an order', () => {
    const order = { type: 'order', paymentMethod: 'credit' };

    expect(missingFor(order, nearLimit)).toEqual([]);
    expect(creditExcess(aDocument(order), nearLimit)).toBe('0.01');
  });
});

describe('a cash refund', () => {
  test('with no original takes the PIN', () => {
    expect(missingFor({ type: 'return' })).toEqual(['cashRefund']);
  });

  test('of a sale needs none', () => {
    expect(missingFor({ type: 'return', correctsDocumentId: 'earlier' })).toEqual([]);
  });
});
