import { creditOf } from '../credit';

test('a balance exactly on the limit is not over it', () => {
  expect(creditOf({ balance: '500.00', creditLimit: '500' }).isOverLimit).toBe(false);
});

test('a balance past the limit says by how much', () => {
  expect(creditOf({ balance: '500.30', creditLimit: '500.10' })).toMatchObject({
    isOverLimit: true,
    gapToLimit: '0.20',
  });
});

test('a negative balance is in the customer’s favour', () => {
  expect(creditOf({ balance: '-20.00', creditLimit: '0' })).toMatchObject({
    owes: false,
    isInCredit: true,
  });
});
