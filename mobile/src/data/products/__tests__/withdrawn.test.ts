import {
  aCustomer,
  aPackaging,
  aProduct,
  draftOf,
  inVan,
  issue,
  signedInPhone,
  startDay,
} from '@vanround/dev/testing';

import { readSwap } from '@/data/packaging/readSwap';
import { readVanItems } from '@/data/stock/vanItems';

import { findByBarcode } from '../findByBarcode';
import { searchProducts } from '../reads';

const BARCODE = '036000291452';

async function withdrawWhatIsHeld() {
  const day = await startDay({
    packagings: [aPackaging({ id: 'crate' })],
    customers: [aCustomer({ id: 'shop', packagingBalance: { crate: 5 } })],
    products: [aProduct({ id: 'coffee', barcodes: [BARCODE] }), aProduct({ id: 'neverCarried' })],
    stock: inVan({ coffee: '10' }),
  });
  await day.office.remove('products', ['coffee', 'neverCarried']);
  await day.office.remove('packagings', ['crate']);
  await day.phone.syncNow();
  return day;
}

describe('what the office deletes while it is still held', () => {
  test("stays in the van's list, on a new phone too", async () => {
    const { phone, company } = await withdrawWhatIsHeld();

    for (const { db } of [phone, await signedInPhone(company)]) {
      expect(await readVanItems(db)).toMatchObject([{ productId: 'coffee', qty: '10' }]);
    }
  });

  test('is found only by a search that asks for it', async () => {
    const { phone } = await withdrawWhatIsHeld();
    const search = { query: '', customerId: null, limit: 10 };

    expect(await searchProducts(phone.db, search)).toEqual([]);
    expect(await searchProducts(phone.db, { ...search, withWithdrawn: true })).toMatchObject([
      { terms: { productId: 'coffee' } },
    ]);
  });

  test("stays on its holder's packaging screen", async () => {
    const { phone } = await withdrawWhatIsHeld();

    expect((await readSwap(phone.db, 'shop')).kinds).toMatchObject([
      { packagingId: 'crate', held: 5 },
    ]);
  });

  test.each([
    { type: 'stockCount', lines: { coffee: '9' } },
    { type: 'goodsIssue', lines: { coffee: '10' } },
    { type: 'return', customerId: 'shop', paymentMethod: 'credit', lines: { coffee: '1' } },
    { type: 'packagingIn', customerId: 'shop', lines: { crate: '5' } },
  ])('can go on a $type', async (outline) => {
    const { phone, office } = await withdrawWhatIsHeld();

    await issue(phone, outline);
    await phone.sync.whenIdle();

    expect(await office.readFeed()).toHaveLength(1);
  });

  test.each([
    { type: 'receipt', lines: { coffee: '1' } },
    { type: 'requirement', lines: { coffee: '1' } },
    { type: 'packagingOut', customerId: 'shop', lines: { crate: '1' } },
  ])('cannot go on a $type', async (outline) => {
    const { phone } = await withdrawWhatIsHeld();

    await expect(draftOf(phone, outline)).rejects.toThrow('withdrawn');
  });

  test('gives its barcode up to a successor', async () => {
    const { phone, office } = await withdrawWhatIsHeld();

    await office.push('products', [aProduct({ id: 'successor', barcodes: [BARCODE] })]);
    await phone.syncNow();

    expect(await findByBarcode(phone.db, BARCODE)).toMatchObject({ product: { id: 'successor' } });
  });
});
