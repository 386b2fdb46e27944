import { expect, test } from 'vitest';

import { barcodeKey, readBarcode, scaleCodeOf } from '../readBarcode';

test('a weighted code gives the product and its kilograms', () => {
  expect(readBarcode('2012345012509')).toEqual({
    kind: 'weighted',
    productCode: '12345',
    qty: '1.250',
  });
});

test.each([
  ['a weighted code with a bad check digit', '2012345012503'],
  ['a weight of zero', '2012345000001'],
  ['a plain EAN-13 with a bad check digit', '5901234123450'],
  ['blank text', '  '],
])('%s is invalid', (_, code) => {
  expect(readBarcode(code)).toEqual({ kind: 'invalid' });
});

test.each(['5901234123457', '036000291452', '96385074', 'CRATE-12'])(
  '%s is a plain code',
  (code) => {
    expect(readBarcode(code)).toEqual({ kind: 'plain', code });
  },
);

test('UPC-A is the same product with or without the zero that an iPhone adds', () => {
  expect(barcodeKey('036000291452')).toBe(barcodeKey('0036000291452'));
});

test('a weighted product without a scale code is known by its SKU', () => {
  expect(scaleCodeOf({ weighted: true, scaleCode: null, sku: '345' })).toBe('00345');
});

test('a product sold by the piece has no scale code', () => {
  expect(scaleCodeOf({ weighted: false, scaleCode: null, sku: '12345' })).toBeNull();
});
