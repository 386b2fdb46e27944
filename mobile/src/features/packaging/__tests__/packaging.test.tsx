import { aCustomer, aPackaging, inVan, startDay } from '@vanround/dev/testing';
import { openApp, screen, see, tap, typeInto } from '@vanround/dev/testing/screens';

import { readCustomer } from '@/data/customers/reads';
import { listDrafts } from '@/data/drafts/listDrafts';

/** The deli holds 5 crates, and the van has 10. */
async function openPackaging() {
  const day = await startDay({
    packagings: [aPackaging({ id: 'crate' })],
    customers: [aCustomer({ id: 'deli', packagingBalance: { crate: 5 } })],
    stock: inVan({ crate: '10' }),
  });
  await openApp(day.phone, '/packaging/deli');
  return day;
}

async function enter(side, qty) {
  await tap(new RegExp(`^Quantity of Crate ${side}`));
  await typeInto('Quantity', qty);
  await tap('Save');
}

const balanceAfter = (qty) =>
  screen.findByLabelText(`Crate: they hold 5 now, and ${qty} after this`);

test('issuing shows the balance before and after, and the deposit', async () => {
  await openPackaging();

  await tap('One more Crate issued');
  await tap('One more Crate issued');

  expect(await balanceAfter(7)).toBeVisible();
  expect(screen.getByLabelText('Deposit out: €8.00')).toBeVisible();
});

test('a swap reaches the office as a note for each side', async () => {
  const { phone, office } = await openPackaging();
  await enter('issued', '4');
  await enter('accepted', '3');
  await balanceAfter(6);

  await tap('Register');
  await see('Both packaging notes registered');
  await phone.syncNow();

  expect(await office.readFeed()).toMatchObject([
    { body: { type: 'packagingOut', lines: [{ qty: '4' }] } },
    { body: { type: 'packagingIn', lines: [{ qty: '3' }] } },
  ]);
});

test('accepting more than the balance warns, and is allowed', async () => {
  const { phone } = await openPackaging();
  await enter('accepted', '7');
  await see(/2 more than they hold/);

  await tap('Register');
  await see('Packaging note registered');

  expect((await readCustomer(phone.db, 'deli')).packagingBalance).toEqual({ crate: -2 });
});

test('issuing more than the van has registers neither side', async () => {
  const { phone } = await openPackaging();
  await enter('issued', '12');
  await enter('accepted', '3');
  await balanceAfter(14);

  await tap('Register');

  expect(await see('2 short')).toBeVisible();
  expect(await listDrafts(phone.db)).toHaveLength(2);
});

test('the quantities are out of reach while the stock is being checked', async () => {
  const { phone } = await openPackaging();
  await tap('One more Crate issued');
  const stockCheck = phone.network.hold('GET /stock');

  await tap('Register');
  await stockCheck.reached;

  expect(screen.queryByLabelText(/^Quantity of Crate issued/)).toBeNull();
});

test('half a crate gets a message at the field', async () => {
  await openPackaging();

  await enter('issued', '1.5');

  expect(await see('Enter a whole number')).toBeVisible();
});

test('Register says so when nothing has been entered', async () => {
  await openPackaging();

  await tap('Register');

  expect(await see('Enter what you issue or accept')).toBeVisible();
});

test('the quantities survive the app being killed', async () => {
  const { phone } = await openPackaging();
  await tap('One more Crate accepted');
  await balanceAfter(4);

  await openApp(phone, '/packaging/deli');

  expect(await balanceAfter(4)).toBeVisible();
});

test('the menu clears the quantities', async () => {
  await openPackaging();
  await tap('One more Crate accepted');
  await balanceAfter(4);

  await tap('More');
  await tap('Clear the quantities');

  expect(await balanceAfter(5)).toBeVisible();
});
