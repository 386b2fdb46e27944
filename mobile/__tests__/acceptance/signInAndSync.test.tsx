import { aCustomer, openCompany, startDay, testPhone } from '@vanround/dev/testing';
import { openApp, pressBack, see, signIn, tap } from '@vanround/dev/testing/screens';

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
