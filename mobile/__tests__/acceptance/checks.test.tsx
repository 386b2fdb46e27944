import {
  aCustomer,
  aProduct,
  aPromotion,
  aRebateRule,
  draftOf,
  inVan,
  issue,
  openCompany,
  pairFiscalPrinter,
  startDay,
  testPhone,
  TODAY,
} from '@vanround/dev/testing';
import {
  openApp,
  pressBack,
  scan,
  screen,
  see,
  signIn,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

import { readDocument } from '@/data/documents/reads';

const shop = {
  customers: [aCustomer({ id: 'larder', rebateGroupId: 'shops' })],
  products: [
    aProduct({ id: 'coffee', name: 'Coffee', netPrice: '10.00', vatRate: '23' }),
    aProduct({ id: 'cheddar', name: 'Cheddar', sku: '12345', unit: 'kg', weighted: true }),
  ],
  stock: inVan({ coffee: '10', cheddar: '5' }),
};

async function startInvoice(data = {}) {
  const day = await startDay({ ...shop, ...data });
  await openApp(day.phone, '/customers/larder');
  await day.phone.sync.whenIdle();
  await tap('New sale document');
  await tap('Invoice');
  return day;
}

async function addCoffee(quantity: number) {
  await tap('Add product');
  await tap('Add Coffee');
  for (let added = 1; added < quantity; added++) await tap('One more Coffee');
  await tap('Done');
}

test('Acceptance check 1: a first sign-in with no network asks for a connection', async () => {
  const company = await openCompany();
  const phone = testPhone(company);
  phone.network.goOffline();
  await openApp(phone);

  await signIn(company.rep);

  expect(await see('Connection required for first sign-in')).toBeOnTheScreen();
});

test('Acceptance check 2: an empty company shows the empty state of Customers', async () => {
  const company = await openCompany();
  await openApp(testPhone(company));

  await signIn(company.rep);
  await tap('Customers');

  expect(await see('No customers – run sync')).toBeOnTheScreen();
});

test('Acceptance check 3: a customer added in the back office appears after Sync now', async () => {
  const { phone, office } = await startDay({}, { live: false });
  await openApp(phone);
  await phone.sync.whenIdle();
  await office.push('customers', [aCustomer({ name: 'Abbey Bakery' })]);

  await tap('Sync');
  await tap('Sync now');
  pressBack();
  await tap('Customers');

  expect(await see('Abbey Bakery')).toBeOnTheScreen();
});

test('Acceptance check 4: two at 10.00 with a 5% rebate and 23% VAT are 19.00 net and 23.37 gross', async () => {
  await startInvoice({
    'rebate-rules': [aRebateRule({ rebateGroupId: 'shops', productId: 'coffee', percent: '5' })],
  });

  await addCoffee(2);

  expect(await see('Net €19.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total €23.37')).toBeOnTheScreen();
});

describe('Acceptance check 5: a weighted barcode', () => {
  test('adds a line of 1.250 kg', async () => {
    await startInvoice();

    await tap('Scan');
    await scan('2012345012509');
    await see('Cheddar');
    await tap('Done');

    expect(await see('1.250 kg')).toBeOnTheScreen();
  });

  test('is refused with the check digit 3, since that of 201234501250 is 9', async () => {
    await startInvoice();

    await tap('Scan');
    await scan('2012345012503');

    expect(await see('Invalid barcode')).toBeOnTheScreen();
  });
});

test('Acceptance check 6: with 3 on the phone and 1 on the server, a sale of 2 is 1 short', async () => {
  const { office } = await startInvoice({ stock: inVan({ coffee: '3' }) });
  await office.push('stock', inVan({ coffee: '1' }));
  await addCoffee(2);
  await see(/3 in van/);

  await tap('Register');

  expect(await see('Wanted 2 · available 1')).toBeOnTheScreen();
  expect(screen.getByText('1 short')).toBeOnTheScreen();
  expect(await office.readFeed()).toEqual([]);
});

test('Acceptance check 7: three of an item get its promotion of 10% off', async () => {
  const requiredItems = [{ productId: 'coffee', qty: '3' }];
  await startInvoice({
    promotions: [aPromotion({ name: 'Three for less', requiredItems, rewardValue: '10' })],
  });

  await addCoffee(3);

  expect(await see('Three for less')).toBeOnTheScreen();
  expect(screen.getByText('Net €27.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total €33.21')).toBeOnTheScreen();
});

test('Acceptance check 8: a cash receipt from a one-off payer is not saved without their name', async () => {
  const { phone, office } = await startDay();
  await openApp(phone, '/cash');
  await tap('New receipt');
  await typeInto('Amount', '25.00');
  await tap('One-off payer');
  await typeInto('Payer’s name', '   ');

  await tap('Receive €25.00');

  expect(await see('Enter a name of at least 3 characters')).toBeOnTheScreen();
  await phone.syncNow();
  expect(await office.readFeed()).toEqual([]);
});

test('Acceptance check 9: with the fiscal printer off, a receipt stays unfiscalised and offers Retry', async () => {
  const { phone } = await startDay({
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
  });
  const printer = await pairFiscalPrinter(phone);
  const { id } = await issue(phone, { type: 'receipt', lines: { coffee: '1' } });
  await openApp(phone, `/print/document/${id}`);
  printer.switchOff();

  await tap('Fiscalise');

  expect(await see(/Check that it is switched on/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(await readDocument(phone.db, id)).toMatchObject({ fiscalised: false });
});

test('Acceptance check 10: two documents registered offline are sent in order once online', async () => {
  const { phone, office } = await startInvoice();
  phone.network.goOffline();
  await addCoffee(1);
  await tap('Register');
  await see(/^INV\//);
  await openApp(phone, '/customers/larder');
  await tap('New order');
  await addCoffee(1);
  await tap('Register');
  await see(/^ORD\//);
  await openApp(phone, '/documents');
  await screen.findByRole('button', { name: 'Queued 2' });

  phone.network.goOnline();

  expect(await screen.findByRole('button', { name: 'Sent 2' })).toBeOnTheScreen();
  expect((await office.readFeed()).map((item) => item.body.type)).toEqual(['invoice', 'order']);
});

test('Acceptance check 11: a registered invoice offers no way to delete it', async () => {
  await startInvoice();
  await addCoffee(1);

  await tap('Register');
  await tap('Details');

  await see('Copy to new draft');
  expect(screen.queryByRole('button', { name: /delete|more/i })).not.toBeOnTheScreen();
});

test('Acceptance check 12: "Synchronise stock" in a goods issue updates the stock and its time', async () => {
  const { phone, office } = await startDay({
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '3' }),
  });
  const id = await draftOf(phone, { type: 'goodsIssue', lines: { coffee: '1' } });
  await openApp(phone, `/documents/${id}/edit`);
  await phone.sync.whenIdle();
  await office.push('stock', inVan({ coffee: '8' }));
  phone.clock.set(`${TODAY}T11:25:00Z`);
  await see(/3 .*in van/);

  await tap('More');
  await tap('Synchronise stock');

  expect(await see(/8 .*in van/)).toBeOnTheScreen();
  await tap('More');
  expect(await see('Refreshed Thu 7 Jan at 11:25')).toBeOnTheScreen();
});
