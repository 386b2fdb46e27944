import { aProduct, inVan, REP_ID, issue, startDay, VAN_ID } from '@vanround/dev/testing';

import { fetchStock } from '@/api/calls';

import { readStockRefreshedAt, readVanStock } from '../reads';
import { saveStockLevels } from '../stockSet';

function startWithTen() {
  return startDay({
    products: [aProduct({ id: 'coffee' }), aProduct({ id: 'tea' })],
    stock: inVan({ coffee: '10' }),
  });
}

async function stockOn(phone) {
  return Object.fromEntries(await readVanStock(phone.db, ['coffee', 'tea']));
}

test("a refresh brings the server's stock and notes the time", async () => {
  const { phone, office } = await startWithTen();
  await office.push('stock', inVan({ coffee: '1', tea: '5' }));
  phone.clock.advance(60_000);

  await phone.sync.refreshStock();

  expect(await stockOn(phone)).toEqual({ coffee: '1', tea: '5' });
  expect(await readStockRefreshedAt(phone.db)).toBe(phone.clock.now().toISOString());
});

test('a refresh gives up after 5 s and leaves the stock as it was', async () => {
  const { phone } = await startWithTen();
  const request = phone.network.hold('GET /stock');

  const refresh = phone.sync.refreshStock();
  await request.reached;
  phone.clock.advance(5_000);

  expect(await refresh).toEqual({ ok: false, reason: 'No answer' });
  expect(await stockOn(phone)).toEqual({ coffee: '10' });
});

test('a slow reply never replaces a newer one', async () => {
  const { phone } = await startWithTen();
  const readBeforeTheSale = await fetchStock(phone.session.api, VAN_ID);
  await issue(phone, { type: 'receipt', lines: { coffee: '4' } });
  await phone.syncNow();

  await phone.store.write((tx) => saveStockLevels(tx, readBeforeTheSale));

  expect(await stockOn(phone)).toEqual({ coffee: '6' });
});

test("a rep who is moved to another van gets that van's stock", async () => {
  const { phone, office, company } = await startWithTen();
  await office.push('warehouses', [{ id: 'van-2', name: 'Van 08' }]);
  await office.push('stock', [{ warehouseId: 'van-2', productId: 'tea', qty: '3' }]);
  await phone.syncNow();

  await company.addRep({ id: REP_ID, warehouseId: 'van-2' });
  await phone.syncNow();

  expect(await stockOn(phone)).toEqual({ tea: '3' });
});

test('a pull of other sets does not count as a refresh', async () => {
  const { phone } = await startWithTen();
  const before = await readStockRefreshedAt(phone.db);
  phone.clock.advance(60_000);

  await phone.sync.retrySet('tasks');

  expect(await readStockRefreshedAt(phone.db)).toBe(before);
});
