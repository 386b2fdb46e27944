import { cashEntrySchema } from '@vanround/domain';
import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCashEntry, aCustomer, aUser, times } from './support/builders';
import { readyToSell } from './support/selling';

const { addCompany } = await startBackend();

const older = { id: 'older', number: 'F/1', dueDate: '2026-11-01', amount: '100.00' };
const newer = { id: 'newer', number: 'F/2', dueDate: '2026-12-01', amount: '50.00' };
const debtor = aCustomer({ balance: '150.00', openItems: [older, newer] });

const aReceipt = (fields = {}) =>
  aCashEntry({ amount: '120.00', settledDocumentIds: ['newer', 'older'], ...fields });

async function atDebtor() {
  const van = await readyToSell(await addCompany());
  await van.office.push('customers', debtor);
  return van;
}

test('a receipt settles the chosen items oldest first', async () => {
  const { phone, customer } = await atDebtor();
  await phone.post('/cash', aReceipt());
  expect(await customer()).toMatchObject({
    balance: '30.00',
    openItems: [{ ...newer, amount: '30.00' }],
  });
});

test('a receipt sent twenty times at once adds to the cash once', async () => {
  const { phone, cash } = await atDebtor();
  const receipt = aReceipt();
  await Promise.all(times(20, () => phone.post('/cash', receipt)));
  expect(await cash()).toBe('120.00');
});

test("a payout lowers the cash and raises the customer's balance", async () => {
  const { office, phone, cash, customer } = await atDebtor();
  await office.push('users', aUser('anna', { cashOnHand: '50.00' }));
  await phone.post('/cash', aReceipt({ direction: 'out', amount: '20.00' }));
  expect([await cash(), (await customer()).balance]).toEqual(['30.00', '170.00']);
});

test('a payout beyond the cash on hand is taken, flagged', async () => {
  const { office, phone } = await atDebtor();
  await phone.post('/cash', aReceipt({ direction: 'out' }));
  expect(await office.feed()).toMatchObject([{ kind: 'cash', flags: ['cashShort'] }]);
});

test("a receipt reaches the rep's new phone", async () => {
  const { phone, signIn } = await atDebtor();
  const receipt = aReceipt();
  await phone.post('/cash', receipt);

  const newPhone = await signIn('anna');

  expect(cashEntrySchema.parse((await newPhone.pull('cash')).items[0])).toMatchObject(receipt);
});

test('the cash on hand carries over to a new phone', async () => {
  const { phone, signIn } = await atDebtor();
  await phone.post('/cash', aReceipt());

  const newPhone = await signIn('anna');

  expect((await newPhone.get('/account')).body.cashOnHand).toBe('120.00');
});

test("the ERP's morning figures, pushed again in mid-day, don't undo a receipt", async () => {
  const { office, phone, customer, cash } = await atDebtor();
  await phone.post('/cash', aReceipt());

  await office.push('customers', debtor);
  await office.push('users', aUser('anna', { cashOnHand: '0' }));

  expect(await customer()).toMatchObject({ balance: '30.00', openItems: [{ amount: '30.00' }] });
  expect(await cash()).toBe('120.00');
});

test.each(['0', '-5', '12.505', 'ten'])('the amount %s is refused', async (amount) => {
  const { phone } = await atDebtor();
  expect(await phone.post('/cash', aReceipt({ amount }))).toMatchObject({
    status: 422,
    body: { reason: expect.stringMatching(/^amount: Must be/) },
  });
});

test('a one-off payer needs a name', async () => {
  const { phone } = await atDebtor();
  expect(
    (await phone.post('/cash', aReceipt({ customerId: null, payerText: ' Al ' }))).status,
  ).toBe(422);
});
