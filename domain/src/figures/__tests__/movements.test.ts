import { expect, test } from 'vitest';

import { aDocument, aLine, aPromotion } from '../../__tests__/builders';
import { applyMovements, movementsOf } from '../movements';

function effectsOf(document) {
  return Object.fromEntries(
    movementsOf(aDocument(document), 'rep').map(({ figure, ownerId, itemId, change }) => [
      `${figure} ${ownerId} ${itemId}`.trim(),
      change,
    ]),
  );
}

test('an order moves nothing', () => {
  expect(effectsOf({ type: 'order', paymentMethod: 'credit' })).toEqual({});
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
