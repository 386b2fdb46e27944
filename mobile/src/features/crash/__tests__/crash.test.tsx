import { aCustomer, startDay } from '@vanround/dev/testing';
import { openApp, see, tap } from '@vanround/dev/testing/screens';
import { router } from 'expo-router';

import { customers } from '@/data/customers/tables';

/** A credit limit that is no number makes its row throw while it is drawn. */
async function openWithSpoiltCustomer(route) {
  const { phone } = await startDay({ customers: [aCustomer()] });
  await phone.store.write((tx) => tx.update(customers).set({ creditLimit: 'spoilt' }));
  await openApp(phone, route);
}

let logged;
beforeEach(() => {
  logged = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => logged.mockRestore());

test('a screen that fails to draw leads back Home, with nothing left behind it', async () => {
  await openWithSpoiltCustomer('/');
  await tap('Customers');

  await tap('Back to Home');

  await see('Good morning');
  expect(router.canGoBack()).toBe(false);
});

test('a screen that fails when a link opens it leads Home too', async () => {
  await openWithSpoiltCustomer('/customers');

  await tap('Back to Home');

  await see('Good morning');
});

test('Home itself is drawn afresh after it has failed', async () => {
  const { phone } = await startDay();
  await openApp(phone, '/');
  await phone.sync.whenIdle();
  const account = phone.session.account.get();
  phone.session.account.set({ ...account, warehouses: null });
  await see('This screen could not be shown');
  phone.session.account.set(account);

  await tap('Back to Home');

  await see('Good morning');
});

test('a link to no screen opens Home', async () => {
  const { phone } = await startDay();

  await openApp(phone, '/nowhere');

  await see('Good morning');
});
