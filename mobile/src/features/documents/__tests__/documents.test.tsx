import {
  aCustomer,
  aPackaging,
  aProduct,
  draftOf,
  inVan,
  issue,
  startDay,
} from '@vanround/dev/testing';
import { openApp, pressBack, see, seeNo, tap, typeInto } from '@vanround/dev/testing/screens';

const SALE = { customerId: 'larder', paymentMethod: 'cash', lines: { coffee: '2', bread: '1' } };
const ORDER = { type: 'order', customerId: 'deli', lines: { coffee: '1' } };

function startSelling() {
  return startDay({
    customers: [
      aCustomer({ id: 'larder', name: 'Corner Larder' }),
      aCustomer({ id: 'deli', name: 'Quay Deli' }),
    ],
    packagings: [aPackaging({ id: 'crate' })],
    products: [
      aProduct({ id: 'milk', name: 'Milk', packagingId: 'crate' }),
      aProduct({ id: 'coffee' }),
      aProduct({ id: 'bread', name: 'Soda bread', netPrice: '3.00', vatRate: '0' }),
    ],
    stock: inVan({ coffee: '10', bread: '10', milk: '10', crate: '10' }),
  });
}

describe('the list', () => {
  async function openList() {
    const { phone } = await startSelling();
    await issue(phone, SALE);
    await issue(phone, ORDER);
    await draftOf(phone, { type: 'receipt', lines: { bread: '1' } });
    await openApp(phone, '/documents');
    await see('Corner Larder');
  }

  test('is searched by customer', async () => {
    await openList();

    await typeInto('Search documents', 'quay');

    await seeNo('Corner Larder');
    await see('Quay Deli');
  });

  test('is filtered by type', async () => {
    await openList();

    await tap('Filter by type');
    await tap('Order');

    await seeNo('Corner Larder');
    await see('Quay Deli');
  });

  test('is filtered by state', async () => {
    await openList();

    await tap('Draft 1');

    await seeNo('Corner Larder');
    await see('Receipt');
  });

  test('has no chip for a state that no document is in', async () => {
    await openList();

    await see('Draft 1');
    await seeNo(/^Rejected/);
  });

  test('opens a draft in the editor', async () => {
    await openList();

    await tap('Receipt');

    await see('Register');
  });
});

describe('a sale', () => {
  async function openSale() {
    const { phone } = await startSelling();
    const sale = await issue(phone, SALE);
    await openApp(phone, `/documents/${sale.id}`);
  }

  test('sums up each VAT rate', async () => {
    await openSale();

    await see('Net €20.00 · VAT €4.60');
    await see('Net €3.00 · VAT €0.00');
  });

  test('starts a return of only the chosen lines', async () => {
    await openSale();

    await tap('Return goods');
    await tap('Soda bread');
    await tap('Return 1 line');

    await see('Register');
    await see('Soda bread');
    await seeNo('Ground coffee');
  });

  test('is copied to a new draft with its lines', async () => {
    await openSale();

    await tap('Copy to new draft');

    await see('Register');
    await see('€27.60');
  });
});

test('an order has no goods to return', async () => {
  const { phone } = await startSelling();
  const order = await issue(phone, ORDER);

  await openApp(phone, `/documents/${order.id}`);

  await see(order.number);
  await seeNo('Return goods');
});

test('a sale of goods in crates offers the packaging note', async () => {
  const { phone } = await startSelling();
  const sale = await issue(phone, { ...SALE, lines: { milk: '3' } });

  await openApp(phone, `/documents/${sale.id}`);

  await see('3 × Crate');
});

test('a stock count shows its differences', async () => {
  const { phone } = await startSelling();
  const count = await issue(phone, { type: 'stockCount', lines: { coffee: '8' } });

  await openApp(phone, `/documents/${count.id}`);

  await see('2 short');
});

test('a requirement starts a goods receipt with its lines', async () => {
  const { phone, office } = await startSelling();
  await office.push('warehouses', [{ id: 'depot', name: 'Depot' }]);
  await phone.syncNow();
  const requirement = await issue(phone, { type: 'requirement', lines: { coffee: '8' } });
  await openApp(phone, `/documents/${requirement.id}`);

  await tap('Load goods');

  await see('Goods receipt');
  await see('Ground coffee');
});

test('Home counts unsent documents', async () => {
  const { phone } = await startSelling();
  phone.network.goOffline();
  await issue(phone, SALE);

  await openApp(phone, '/');

  await see('1 unsent document, waiting for signal');
});

describe('a customer', () => {
  test('starts a sale document in their name', async () => {
    const { phone } = await startSelling();
    await openApp(phone, '/customers/larder');

    await tap('New sale document');
    await tap('Delivery note');

    await see('Register');
    await see('Corner Larder');
  });

  test('lists only their own documents', async () => {
    const { phone } = await startSelling();
    const sale = await issue(phone, SALE);
    const order = await issue(phone, ORDER);

    await openApp(phone, '/customers/larder');

    await see(sale.number);
    await seeNo(order.number);
  });
});

describe('a sale that the office rejects', () => {
  async function openAfterRejection(route) {
    const { phone, office } = await startSelling();
    await issue(phone, SALE);
    await phone.syncNow();
    const [item] = await office.readFeed();
    await office.reject(item.id, 'Account is on hold');
    await openApp(phone, route);
  }

  test('is explained on Home by what no longer counts', async () => {
    await openAfterRejection('/');

    await see('No longer counted in van stock or cash on hand.');
  });

  test('is explained on Cash too', async () => {
    await openAfterRejection('/cash');

    await see('No longer counted in van stock or cash on hand.');
  });

  test('leads to its replacement once a copy is registered', async () => {
    await openAfterRejection('/');
    await tap(/^Invoice .* rejected$/);

    await tap('Copy to new draft');
    await tap('Register');
    await tap('Details');
    await tap(/The rejected original/);

    await see('Its replacement');
  });

  test('needs attention on Sync, with its reason', async () => {
    await openAfterRejection('/sync');

    await see(/Rejected: Account is on hold/);
  });

  test('leaves Home once the rep confirms that it was undone', async () => {
    await openAfterRejection('/');
    await tap(/^Invoice .* rejected$/);

    await tap('Mark as undone');
    await tap('It was undone');
    await see('You marked it as undone.');
    pressBack();

    await see('Good morning');
    await seeNo(/rejected/);
  });
});
