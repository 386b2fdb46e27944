import { issue, signedInPhone } from '@vanround/dev/testing';

import { registerCashEntry } from '@/data/cash/registerCashEntry';
import { readCustomer } from '@/data/customers/reads';
import { readVanStock } from '@/data/stock/reads';

import { addProduct } from '../addProduct';
import { copyToDraft } from '../copyToDraft';
import { startReturn } from '../startReturn';
import { coffees, rejectAtOffice, startSelling } from './shop';

const coffeeIn = async (phone) => (await readVanStock(phone.db, ['coffee'])).get('coffee');

describe('when 8 of 10 are sold, the 2 left are counted, and the sale is then rejected', () => {
  async function draftCopy() {
    const day = await startSelling();
    const sale = await issue(day.phone, coffees('8'));
    const count = await issue(day.phone, { type: 'stockCount', lines: { coffee: '2' } });
    await rejectAtOffice(day, sale);
    return { ...day, count, draftId: await copyToDraft(day.phone.store, sale.id) };
  }

  test('its copy leaves 2 on the phone and on the server', async () => {
    const { phone, company, draftId } = await draftCopy();

    await issue(phone, draftId);
    expect(await coffeeIn(phone)).toBe('2');
    await phone.syncNow();

    expect(await coffeeIn(await signedInPhone(company))).toBe('2');
  });

  test('the count cannot be rejected while the copy stands', async () => {
    const day = await draftCopy();
    await issue(day.phone, day.draftId);

    await expect(rejectAtOffice(day, day.count)).rejects.toThrow('relies on this count');
  });

  test('a copy that arrives after the count was rejected is made again, and moves the goods', async () => {
    const { phone, office, count, draftId } = await draftCopy();
    const feed = await office.readFeed();
    await office.reject(feed.find(({ entityId }) => entityId === count.id).id, 'Count again');
    await issue(phone, draftId);
    await phone.syncNow();

    await issue(phone, await copyToDraft(phone.store, draftId));
    await phone.syncNow();

    expect((await office.readFeed()).at(-1).body.replacesDocumentId).toBe(draftId);
    expect(await coffeeIn(phone)).toBe('2');
  });

  test('one more that is added to the copy does leave the van', async () => {
    const { phone, draftId } = await draftCopy();
    await addProduct(phone.store, { draftId, productId: 'coffee' });

    await issue(phone, draftId);

    expect(await coffeeIn(phone)).toBe('1');
  });

  test('a return from the copy brings all 8 back', async () => {
    const { phone, draftId } = await draftCopy();
    await issue(phone, draftId);

    await issue(phone, await startReturn(phone.store, draftId));

    expect(await coffeeIn(phone)).toBe('10');
  });
});

test('a count from before a rejected sale does not keep its copy from moving stock', async () => {
  const day = await startSelling();
  await issue(day.phone, { type: 'stockCount', lines: { coffee: '9' } });
  const sale = await issue(day.phone, coffees('4'));
  await rejectAtOffice(day, sale);

  await issue(day.phone, await copyToDraft(day.phone.store, sale.id));

  expect(await coffeeIn(day.phone)).toBe('5');
});

test('a count is later than the sale before it, though the clock was put back in between', async () => {
  const day = await startSelling();
  const sale = await issue(day.phone, coffees('4'));
  day.phone.clock.set('2027-01-05T09:00:00Z');
  await issue(day.phone, { type: 'stockCount', lines: { coffee: '6' } });
  await rejectAtOffice(day, sale);

  await issue(day.phone, await copyToDraft(day.phone.store, sale.id));

  expect(await coffeeIn(day.phone)).toBe('6');
});

test('the copy of a rejected invoice that was paid is not owed again', async () => {
  const day = await startSelling();
  const { phone } = day;
  const sale = await issue(phone, coffees('1', { paymentMethod: 'credit' }));
  const payment = { direction: 'in', amount: '12.30', customerId: 'deli', openItemIds: [sale.id] };
  await registerCashEntry(phone.store, { id: phone.store.newId(), ...payment });
  await rejectAtOffice(day, sale);

  await issue(phone, await copyToDraft(phone.store, sale.id));
  await phone.syncNow();

  expect(await readCustomer(phone.db, 'deli')).toMatchObject({ balance: '0.00', openItems: [] });
});
