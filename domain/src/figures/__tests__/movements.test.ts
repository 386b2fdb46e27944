import { expect, test } from 'vitest';

import { aDocument, aLine, aPromotion } from '../../__tests__/builders';
import { applyMovements, cashMovementsOf, movementsOf } from '../movements';

function byFigure(movements) {
  return Object.fromEntries(
    movements.map(({ figure, ownerId, itemId, change }) => [
      `${figure} ${ownerId} ${itemId}`.trim(),
      change,
    ]),
  );
}

const effectsOf = (document) => byFigure(movementsOf(aDocument(document), 'rep'));

test.each(['order', 'requirement'])('the %s moves nothing', (type) => {
  expect(effectsOf({ type, paymentMethod: 'credit' })).toEqual({});
});

test.each(['invoice', 'receipt', 'delivery'])('a cash %s turns stock into cash', (type) => {
  expect(effectsOf({ type })).toEqual({ 'stock van A': '-1', 'cash rep': '12.3' });
});

test.each(['credit', 'transfer'])('a sale on %s turns stock into a debt', (paymentMethod) => {
  expect(effectsOf({ paymentMethod })).toEqual({
    'stock van A': '-1',
    'balance larder': '12.3',
    'openItem larder sale': '12.3',
  });
});

test('a cash return turns cash into stock', () => {
  expect(effectsOf({ type: 'return' })).toEqual({ 'stock van A': '1', 'cash rep': '-12.3' });
});

test('a return against an unpaid sale lowers what is owed on it', () => {
  expect(
    effectsOf({ type: 'return', paymentMethod: 'credit', correctsDocumentId: 'earlier' }),
  ).toEqual({
    'stock van A': '1',
    'balance larder': '-12.3',
    'openItem larder earlier': '-12.3',
  });
});

test('free goods leave the van too', () => {
  const promotions = [aPromotion({ A: 3 }, 'freeItem', '1')];
  const effects = effectsOf({ lines: [aLine('A', 3)], promotions, gifts: [aLine('A', 0)] });

  expect(effects['stock van A']).toBe('-4');
});

test('10 on the server and an unsent sale of 4 make 6', () => {
  expect(applyMovements('10', [{ change: '-4' }]).toFixed()).toBe('6');
});

test.each([
  ['packagingOut', { 'stock van A': '-1', 'packaging larder A': '1' }],
  ['packagingIn', { 'stock van A': '1', 'packaging larder A': '-1' }],
  ['goodsReceipt', { 'stock van A': '1' }],
  ['goodsIssue', { 'stock van A': '-1' }],
])('%s moves goods and no money', (type, effects) => {
  expect(effectsOf({ type })).toEqual(effects);
});

test('a count of zero empties the van of that product', () => {
  const count = aDocument({ type: 'stockCount', lines: [aLine('A', 0)] });

  expect(applyMovements('10', movementsOf(count, 'rep')).toFixed()).toBe('0');
});

test('only the movements after a count change it', () => {
  const movements = [{ change: '-4' }, { change: '7', isCount: true }, { change: '-1' }];

  expect(applyMovements('10', movements).toFixed()).toBe('6');
});

test("a receipt lowers the customer's balance and the item that it settles", () => {
  const settlements = [{ documentId: 'sale', amount: '100.00' }];
  const receipt = { direction: 'in', amount: '120.00', customerId: 'larder', settlements };

  expect(byFigure(cashMovementsOf(receipt, 'rep'))).toEqual({
    'cash rep': '120',
    'balance larder': '-120',
    'openItem larder sale': '-100',
  });
});

test("a payout raises the customer's balance", () => {
  const payout = { direction: 'out', amount: '20.00', customerId: 'larder', settlements: [] };

  expect(byFigure(cashMovementsOf(payout, 'rep'))).toEqual({
    'cash rep': '-20',
    'balance larder': '20',
  });
});
