import { describe, expect, test } from 'vitest';

import { aDocument, aLine, TODAY } from '../../__tests__/builders';
import { documentNumber, dueDateOf, findBuyerProblem, findRefundProblem, findShortages } from '..';
import { findBookingProblems } from '../bookingProblems';

test('a number holds the type, the installation and a counter', () => {
  expect(documentNumber('INV', '07A', 41)).toBe('INV/07A/00041');
});

describe('the stock check', () => {
  const stock = new Map([['A', '3']]);

  test('passes exactly what is in the van', () => {
    expect(findShortages([aLine('A', 3)], stock)).toEqual([]);
  });

  test('adds up all lines of a product', () => {
    expect(findShortages([aLine('A', 3), aLine('A', 1, { isFree: true })], stock)).toMatchObject([
      { wanted: '4', available: '3', short: '1' },
    ]);
  });

  test('finds none of a product that was never loaded', () => {
    expect(findShortages([aLine('B', 2)], stock)).toMatchObject([{ available: '0', short: '2' }]);
  });
});

describe('without a listed customer', () => {
  const buyer = { name: 'Market stall 12', address: '', taxId: null };
  const problemWith = (header) => findBuyerProblem(aDocument({ customerId: null, ...header }));

  test('an invoice can go to a one-off buyer who pays cash', () => {
    expect(problemWith({ buyer })).toBeNull();
  });

  test('a one-off buyer gets no credit', () => {
    expect(problemWith({ buyer, paymentMethod: 'credit' })).toMatch(/payment is in cash/);
  });

  test('an invoice needs a buyer', () => {
    expect(problemWith({})).toMatch(/one-off buyer/);
  });

  test('a cash receipt needs nobody', () => {
    expect(problemWith({ type: 'receipt' })).toBeNull();
  });

  test.each(['order', 'delivery'])('there is no %s', (type) => {
    expect(problemWith({ type, buyer })).toBe('Choose a customer');
  });
});

describe('the due date', () => {
  test("follows the customer's payment days", () => {
    expect(dueDateOf(aDocument({ paymentMethod: 'transfer' }), TODAY, 14)).toBe('2027-01-21');
  });

  test('is left off a cash sale', () => {
    expect(dueDateOf(aDocument(), TODAY, 14)).toBeNull();
  });
});

describe('a cash refund of 12.30', () => {
  const refund = aDocument({ type: 'return' });

  test('can empty the pouch', () => {
    expect(findRefundProblem(refund, { cashOnHand: '12.30', owedOnSale: '0' })).toBeNull();
  });

  test("can't exceed the cash on hand", () => {
    expect(findRefundProblem(refund, { cashOnHand: '12.29', owedOnSale: '0' })).toBe(
      'notEnoughCash',
    );
  });

  test('is not paid on a sale that is still unpaid', () => {
    expect(findRefundProblem(refund, { cashOnHand: '50', owedOnSale: '0.01' })).toBe('saleUnpaid');
  });
});

describe("a document can't be booked", () => {
  const sale = aDocument();
  const pathsOf = (document) => findBookingProblems(document).map(({ path }) => path.join('.'));

  test('when a total is not the sum of its lines', () => {
    expect(pathsOf({ ...sale, totalGross: '12.31' })).toEqual(['totalGross']);
  });

  test("when a line's net and VAT are not its gross", () => {
    const lines = [{ ...sale.lines[0], lineGross: '12.31' }];

    expect(pathsOf({ ...sale, lines, totalGross: '12.31' })).toEqual(['lines.0.lineGross']);
  });

  test('when it sells a quantity of zero', () => {
    expect(pathsOf(aDocument({ lines: [aLine('A', 0)] }))).toEqual(['lines.0.qty']);
  });

  test('when it leaves a debt with nobody to owe it', () => {
    expect(pathsOf({ ...sale, customerId: null, paymentMethod: 'credit' })).toEqual(['customerId']);
  });
});
