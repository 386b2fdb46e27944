import {
  aCustomer,
  aPackaging,
  aProduct,
  inVan,
  issue,
  startDay,
  TODAY,
} from '@vanround/dev/testing';

import { readCustomer } from '@/data/customers/reads';

import { readDayMovements } from '../dayMovements';
import { readVanItems, readVanStockValue } from '../vanItems';

async function startOffline(stock) {
  const { phone } = await startDay({
    customers: [aCustomer({ id: 'shop', packagingBalance: { crate: 5 } })],
    products: [
      aProduct({ id: 'cheddar', name: 'Cheddar', netPrice: '1.005', weighted: true }),
      aProduct({ id: 'coffee', name: 'Coffee' }),
    ],
    packagings: [aPackaging({ id: 'crate' })],
    stock: inVan(stock),
  });
  phone.network.goOffline();
  return phone;
}

async function held(phone, search) {
  const items = await readVanItems(phone.db, search);
  return Object.fromEntries(items.map((item) => [item.productId, item.qty]));
}

test("the van's value rounds half a cent up", async () => {
  const phone = await startOffline({ cheddar: '1' });

  expect(await readVanStockValue(phone.db)).toBe('1.01');
});

test("the van's value follows an unsent sale, and leaves packaging out", async () => {
  const phone = await startOffline({ coffee: '10', crate: '6' });

  await issue(phone, { type: 'receipt', lines: { coffee: '4' } });

  expect(await readVanStockValue(phone.db)).toBe('60.00');
});

test('a product loaded for the first time is listed before the receipt is sent', async () => {
  const phone = await startOffline({ coffee: '10' });

  await issue(phone, { type: 'goodsReceipt', lines: { cheddar: '2.5' } });

  expect(await held(phone)).toEqual({ cheddar: '2.5', coffee: '10' });
});

test('selling the last one moves a product to what has run out', async () => {
  const phone = await startOffline({ coffee: '1' });

  await issue(phone, { type: 'receipt', lines: { coffee: '1' } });

  expect(await held(phone)).toEqual({});
  expect(await held(phone, { runOut: true })).toEqual({ coffee: '0' });
});

describe('a sale, a count and another sale', () => {
  async function sellCountAndSell() {
    const phone = await startOffline({ coffee: '10' });
    for (const [type, qty] of [
      ['receipt', '4'],
      ['stockCount', '5'],
      ['receipt', '2'],
    ]) {
      await issue(phone, { type, lines: { coffee: qty } });
      phone.clock.advance(1000);
    }
    return phone;
  }

  test('leave the count less the later sale, before and after they are sent', async () => {
    const phone = await sellCountAndSell();
    expect(await held(phone)).toEqual({ coffee: '3' });

    phone.network.goOnline();
    await phone.sync.whenIdle();

    expect(await held(phone)).toEqual({ coffee: '3' });
  });

  test("are the product's movements that day, in order", async () => {
    const phone = await sellCountAndSell();

    expect(await readDayMovements(phone.db, 'coffee', TODAY)).toMatchObject([
      { change: '-4', isCount: false },
      { change: '5', isCount: true },
      { change: '-2', isCount: false },
    ]);
  });
});

test("accepted packaging moves from the customer's balance to the van once, though a reply is lost", async () => {
  const phone = await startOffline({ crate: '6' });
  await issue(phone, { type: 'packagingIn', customerId: 'shop', lines: { crate: '2' } });
  await phone.sync.whenIdle();

  phone.network.loseReply('POST /documents');
  phone.network.goOnline();
  await phone.sync.whenIdle();

  expect(await held(phone)).toEqual({ crate: '8' });
  expect((await readCustomer(phone.db, 'shop')).packagingBalance).toEqual({ crate: 3 });
});
