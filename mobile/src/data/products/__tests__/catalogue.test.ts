import { aCustomer, aProduct, aRebateRule, inVan, startDay } from '@vanround/dev/testing';

import { findByBarcode } from '../findByBarcode';
import { searchProducts } from '../reads';

const coffee = aProduct({
  id: 'coffee',
  name: 'Café moulu',
  sku: 'CF-500',
  barcodes: ['036000291452'],
  categoryId: 'drinks',
});
const tea = aProduct({
  id: 'tea',
  name: 'Black tea',
  barcodes: ['0012345678905', '2099999000011'],
});
const cheddar = aProduct({ id: 'cheddar', name: 'Cheddar', sku: '12345', weighted: true });

const startWithCatalogue = (data) => startDay({ products: [coffee, tea, cheddar], ...data });

describe('searching', () => {
  test.each([
    ['its name, in any order and without accents', 'MOULU cafe'],
    ['its SKU', 'cf-5'],
    ['its barcode', '036000291452'],
  ])('finds a product by %s', async (_, query) => {
    const { phone } = await startWithCatalogue();

    const found = await searchProducts(phone.db, { query, customerId: null, limit: 10 });

    expect(found).toMatchObject([{ terms: { productId: 'coffee' } }]);
  });

  test("gives this customer's rebate and the van's stock", async () => {
    const { phone } = await startWithCatalogue({
      customers: [aCustomer({ id: 'shop', rebateGroupId: 'shops' })],
      'rebate-rules': [
        aRebateRule({ rebateGroupId: 'shops', categoryId: 'drinks', percent: '5' }),
        aRebateRule({ rebateGroupId: 'hotels', productId: 'coffee', percent: '20' }),
      ],
      stock: inVan({ coffee: '18' }),
    });

    const found = await searchProducts(phone.db, { query: 'cafe', customerId: 'shop', limit: 10 });

    expect(found).toMatchObject([{ terms: { rebatePct: '5' }, inVan: '18' }]);
  });
});

describe('scanning', () => {
  test.each([
    ['a UPC code to which an iPhone added a zero', '0036000291452', 'coffee', '1'],
    ['a UPC code that the office stores with the zero', '012345678905', 'tea', '1'],
    ['a weighted label', '2012345012509', 'cheddar', '1.250'],
    ["a product's own code that starts like a weighted one", '2099999000011', 'tea', '1'],
  ])('%s finds its product', async (_, code, id, qty) => {
    const { phone } = await startWithCatalogue();

    expect(await findByBarcode(phone.db, code)).toMatchObject({ product: { id }, qty });
  });

  test('a weighted label with a bad check digit is invalid', async () => {
    const { phone } = await startWithCatalogue();

    expect(await findByBarcode(phone.db, '2012345012503')).toEqual({ kind: 'invalid' });
  });

  test('a code that two products have picks neither', async () => {
    const { phone } = await startDay({ products: [coffee, { ...coffee, id: 'decaf' }] });

    expect(await findByBarcode(phone.db, '036000291452')).toEqual({ kind: 'ambiguous' });
  });

  test('a code that the office took off its product finds nothing', async () => {
    const { phone, office } = await startWithCatalogue();

    await office.push('products', [{ ...coffee, barcodes: [] }]);
    await phone.syncNow();

    expect(await findByBarcode(phone.db, '036000291452')).toEqual({ kind: 'notFound' });
  });
});
