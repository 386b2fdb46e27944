import { issue } from '@vanround/dev/testing';

import { confirmUndone } from '@/data/documents/confirmUndone';
import { readUnsettledRejections } from '@/data/documents/lists';

import { copyToDraft } from '../copyToDraft';
import {
  changeAtOffice,
  COFFEE,
  coffees,
  freeWithThreeCoffees,
  priced,
  rejectAtOffice,
  startSelling,
} from './shop';

test('the copy of an order is at today’s prices and promotions', async () => {
  const day = await startSelling({ promotions: [freeWithThreeCoffees('tea')] });
  const order = await issue(day.phone, coffees('3', { type: 'order' }));
  day.phone.clock.set('2027-01-14T09:00:00Z');
  await changeAtOffice(day, 'products', { ...COFFEE, netPrice: '11.00' });

  const copy = await priced(day.phone, await copyToDraft(day.phone.store, order.id), '2027-01-14');

  expect(copy.lines).toMatchObject([{ name: 'Coffee', qty: '3', lineNet: '33.00' }]);
});

describe('a rejected sale', () => {
  async function rejectSale() {
    const day = await startSelling({ promotions: [freeWithThreeCoffees('tea')] });
    const sale = await issue(day.phone, coffees('3'));
    await rejectAtOffice(day, sale);
    return { ...day, sale };
  }

  test('keeps its number, and waits for the rep with its reason', async () => {
    const { phone, sale } = await rejectSale();

    expect(await readUnsettledRejections(phone.db)).toMatchObject([
      { number: sale.number, rejectReason: 'Account is on hold' },
    ]);
  });

  test('is copied at the same prices, free goods included', async () => {
    const { phone, office, sale } = await rejectSale();
    phone.clock.set('2027-01-14T09:00:00Z');
    await changeAtOffice({ phone, office }, 'products', { ...COFFEE, netPrice: '11.00' });

    const copy = await issue(phone, await copyToDraft(phone.store, sale.id));

    expect(copy.lines).toMatchObject([
      { name: 'Coffee', lineNet: '30.00' },
      { name: 'Tea', isFree: true },
    ]);
  });

  test('has one draft to replace it, however often it is copied', async () => {
    const { phone, sale } = await rejectSale();

    const first = await copyToDraft(phone.store, sale.id);

    expect(await copyToDraft(phone.store, sale.id)).toBe(first);
  });

  test('waits until its copy is registered', async () => {
    const { phone, sale } = await rejectSale();
    const copyId = await copyToDraft(phone.store, sale.id);
    expect(await readUnsettledRejections(phone.db)).toHaveLength(1);

    await issue(phone, copyId);

    expect(await readUnsettledRejections(phone.db)).toEqual([]);
  });

  test('stops waiting when the rep confirms that it was undone', async () => {
    const { phone, sale } = await rejectSale();

    await confirmUndone(phone.store, sale.id);

    expect(await readUnsettledRejections(phone.db)).toEqual([]);
  });
});
