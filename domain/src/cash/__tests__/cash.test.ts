import { describe, expect, test } from 'vitest';

import { sentCashEntrySchema } from '../../contracts';
import { exceedsCashOnHand, findPayerProblem, settle } from '..';

describe('a receipt against 100.00 and a later 50.00', () => {
  const chosen = [
    { id: 'later', number: 'INV 2', dueDate: '2027-01-14', amount: '50.00' },
    { id: 'older', number: 'INV 1', dueDate: '2027-01-07', amount: '100.00' },
  ];
  const paidBy = (amount) => settle(amount, chosen).map((paid) => [paid.documentId, paid.amount]);

  test('settles the older one first', () => {
    expect(paidBy('120.00')).toEqual([
      ['older', '100.00'],
      ['later', '20.00'],
    ]);
  });

  test("leaves out an item that it doesn't reach", () => {
    expect(paidBy('40.00')).toEqual([['older', '40.00']]);
  });

  test('settles no more than is owed', () => {
    expect(paidBy('200.00')).toEqual([
      ['older', '100.00'],
      ['later', '50.00'],
    ]);
  });
});

test.each([null, '', '  ab  '])('%j does not name a one-off payer', (payerText) => {
  expect(findPayerProblem({ customerId: null, payerText })).toMatch(/at least 3 characters/);
});

test('three characters name a one-off payer', () => {
  expect(findPayerProblem({ customerId: null, payerText: 'Ann' })).toBeNull();
});

test.each([
  ['45.00', false],
  ['45.01', true],
])('with 45.00 on hand, a payout of %s is too much: %s', (amount, isTooMuch) => {
  expect(exceedsCashOnHand({ direction: 'out', amount }, '45.00')).toBe(isTooMuch);
});

test("a receipt can't settle more than its amount", () => {
  const { error } = sentCashEntrySchema.safeParse({
    id: '8a6e0804-2bd0-4672-b79d-d97027f9071a',
    direction: 'in',
    amount: '10.00',
    customerId: 'larder',
    createdAt: '2027-01-07T09:00:00Z',
    settlements: [{ documentId: 'older', number: 'INV 1', amount: '10.01' }],
  });

  expect(error.issues).toMatchObject([{ path: ['settlements'] }]);
});
