import { issue, TODAY } from '@vanround/dev/testing';

import { registerCashEntry } from '@/data/cash/registerCashEntry';

import { coffees, rejectAtOffice, startSelling } from '../../drafts/__tests__/shop';
import { readSettlementList } from '../reads';

const listOfToday = (phone) =>
  readSettlementList(phone.db, { from: TODAY, to: TODAY, customerId: null });

test('a settlement list runs oldest first, and names what each receipt settled', async () => {
  const { phone } = await startSelling();
  const cashSale = await issue(phone, coffees('1'));
  const owed = await issue(phone, coffees('2', { paymentMethod: 'credit' }));
  phone.clock.advance(1000);
  const receipt = { direction: 'in', amount: '20.00', customerId: 'deli', openItemIds: [owed.id] };
  await registerCashEntry(phone.store, { id: phone.store.newId(), ...receipt });

  expect((await listOfToday(phone)).lines).toMatchObject([
    { number: cashSale.number },
    { amount: '20.00', settlements: [{ number: owed.number }] },
  ]);
});

test('a day’s opening and closing cash stay the same after later sales', async () => {
  const { phone } = await startSelling({ cashOnHand: '100.00' });
  await issue(phone, coffees('1'));

  phone.clock.set('2027-01-08T09:00:00Z');
  await issue(phone, coffees('3'));

  expect(await listOfToday(phone)).toMatchObject({ openingCash: '100.00', closingCash: '112.30' });
});

test('a rejected sale is in neither the list nor its cash', async () => {
  const day = await startSelling({ cashOnHand: '100.00' });

  await rejectAtOffice(day, await issue(day.phone, coffees('1')));

  expect(await listOfToday(day.phone)).toMatchObject({ lines: [], closingCash: '100.00' });
});
