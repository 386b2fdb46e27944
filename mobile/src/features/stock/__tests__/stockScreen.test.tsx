import { aPackaging, aProduct, draftOf, inVan, issue, startDay } from '@vanround/dev/testing';
import { openApp, screen, see, seeNo, tap, typeInto } from '@vanround/dev/testing/screens';

function startWithLoadedVan() {
  return startDay({
    products: [
      aProduct({ id: 'coffee', name: 'Coffee' }),
      aProduct({ id: 'tea', name: 'Tea', netPrice: '2.50' }),
      aProduct({ id: 'sugar', name: 'Sugar' }),
    ],
    packagings: [aPackaging({ id: 'crate', name: 'Crate' })],
    stock: inVan({ coffee: '10', tea: '4', sugar: '0', crate: '6' }),
  });
}

async function openStock() {
  const day = await startWithLoadedVan();
  await openApp(day.phone, '/stock');
  await see('Coffee');
  await day.phone.sync.whenIdle();
  return day;
}

test('the band shows what the goods in the van are worth', async () => {
  await openStock();

  expect(await screen.findByLabelText('Net value: €110.00')).toBeVisible();
});

test('a search narrows the list', async () => {
  await openStock();

  await typeInto('Search the van', 'tea');

  await seeNo('Coffee');
  expect(await see('Tea')).toBeVisible();
});

test.each([
  ['Packaging 1', 'Crate'],
  ['Run out 1', 'Sugar'],
])('"%s" has a list of its own', async (chip, name) => {
  await openStock();

  await tap(chip);

  await seeNo('Coffee');
  expect(await see(name)).toBeVisible();
});

test('of many products that have run out, the rest are a tap away', async () => {
  const { phone } = await startDay({
    products: ['Ale', 'Brie', 'Cola', 'Dates'].map((name) => aProduct({ id: name, name })),
    stock: inVan({ Ale: '0', Brie: '0', Cola: '0', Dates: '0' }),
  });
  await openApp(phone, '/stock');
  await see('Cola');
  await seeNo('Dates');

  await tap('See all 4');

  expect(await see('Dates')).toBeVisible();
});

test('"Synchronise stock" brings the new quantities and shows the time', async () => {
  const { phone, office } = await openStock();
  await office.push('stock', inVan({ coffee: '37' }));
  phone.clock.advance(5 * 60_000);

  await tap('Synchronise stock');

  await see('37');
  expect(await see('Refreshed 09:05')).toBeVisible();
});

test('"Synchronise stock" says so when there is no connection', async () => {
  const { phone } = await openStock();
  phone.network.goOffline();

  await tap('Synchronise stock');

  expect(await see('Stock was not refreshed. No connection to the office')).toBeVisible();
});

test('a product opens on its movements today', async () => {
  const { phone } = await startWithLoadedVan();
  await issue(phone, { type: 'receipt', lines: { coffee: '3' } });
  await openApp(phone, '/stock');

  await tap('Coffee');

  expect(await see('−3')).toBeVisible();
});

test('an open product follows a change in its stock', async () => {
  const { phone } = await openStock();
  await tap('Coffee');

  await issue(phone, { type: 'receipt', lines: { coffee: '3' } });

  expect(await see('€70.00')).toBeVisible();
});

test('a stock document is started from here', async () => {
  await openStock();

  await tap('New stock document');
  await tap('Goods issue');

  expect(await see('Register')).toBeVisible();
});

test('a stock document that was left half done is offered again', async () => {
  const { phone } = await openStock();

  await draftOf(phone, { type: 'goodsReceipt', lines: { coffee: '5' } });

  expect(await see('Goods receipt')).toBeVisible();
});

test('an empty van says how to fill it', async () => {
  const { phone } = await startDay();

  await openApp(phone, '/stock');

  expect(await see('No goods in the van')).toBeVisible();
});
