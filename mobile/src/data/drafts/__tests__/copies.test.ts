import { aPromotion, aRebateRule, draftOf, issue, register } from '@vanround/dev/testing';

import { readCustomer } from '@/data/customers/reads';
import { confirmUndone } from '@/data/documents/confirmUndone';
import { readUnsettledRejections } from '@/data/documents/lists';

import { approve } from '../approve';
import { changeHeader, chooseBuyer } from '../changeHeader';
import { changeLine, removeLine } from '../changeLine';
import { copyToDraft } from '../copyToDraft';
import { startReturn } from '../startReturn';
import {
  changeAtOffice,
  COFFEE,
  coffees,
  DELI,
  firstLineId,
  freeWithThreeCoffees,
  priced,
  rejectAtOffice,
  startSelling,
  THREE_COFFEES,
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

describe('the copy of a rejected sale of three coffees', () => {
  async function copyRejected(data) {
    const day = await startSelling(data);
    const sale = await issue(day.phone, coffees('3'));
    await rejectAtOffice(day, sale);
    const id = await copyToDraft(day.phone.store, sale.id);
    return { phone: day.phone, id, lineId: await firstLineId(day.phone, id) };
  }

  test('loses its free goods with the line that earned them', async () => {
    const { phone, id, lineId } = await copyRejected({ promotions: [freeWithThreeCoffees('tea')] });

    await removeLine(phone.store, lineId);

    expect((await priced(phone, id)).lines).toEqual([]);
  });

  test('loses its promotion when the bundle is broken', async () => {
    const { phone, id, lineId } = await copyRejected({
      promotions: [aPromotion({ requiredItems: THREE_COFFEES })],
    });

    await changeLine(phone.store, { lineId, qty: '1' });

    expect(await priced(phone, id)).toMatchObject({ totalNet: '10.00' });
  });

  test('does not pass its rebate to another customer', async () => {
    const { phone, id } = await copyRejected({
      customers: [
        { ...DELI, rebateGroupId: 'gold' },
        { ...DELI, id: 'kiosk' },
      ],
      'rebate-rules': [aRebateRule({ rebateGroupId: 'gold', productId: 'coffee', percent: '5' })],
    });

    await chooseBuyer(phone.store, id, { customerId: 'kiosk' });

    expect(await priced(phone, id)).toMatchObject({ totalNet: '30.00' });
  });

  test('keeps its price mode', async () => {
    const { phone, id } = await copyRejected();

    await expect(changeHeader(phone.store, id, { priceMode: 'gross' })).rejects.toThrow(
      'price mode',
    );
  });
});

test('the copy of a sale past the credit limit needs the PIN again', async () => {
  const day = await startSelling({ customers: [{ ...DELI, creditLimit: '0' }] });
  const { phone } = day;
  const saleId = await draftOf(phone, coffees('1', { paymentMethod: 'credit' }));
  await approve(phone.store, saleId, (await register(phone, saleId)).requests);
  await rejectAtOffice(day, await issue(phone, saleId));

  const result = await register(phone, await copyToDraft(phone.store, saleId));

  expect(result).toMatchObject({ refusal: 'pinNeeded' });
});

describe('when a credit sale of three is rejected and copied after one was returned', () => {
  async function replaceSale() {
    const day = await startSelling();
    const { phone } = day;
    const sale = await issue(phone, coffees('3', { paymentMethod: 'credit' }));
    const returnId = await startReturn(phone.store, sale.id);
    await changeLine(phone.store, { lineId: await firstLineId(phone, returnId), qty: '1' });
    const returned = await issue(phone, returnId);
    await rejectAtOffice(day, sale);
    return { ...day, returned, copy: await issue(phone, await copyToDraft(phone.store, sale.id)) };
  }

  test('two are owed for', async () => {
    const { phone } = await replaceSale();

    await phone.syncNow();

    expect(await readCustomer(phone.db, 'deli')).toMatchObject({
      balance: '24.60',
      openItems: [{ amount: '24.60' }],
    });
  });

  test('the return, if it is rejected too, is copied against the new sale', async () => {
    const { returned, copy, ...day } = await replaceSale();
    await rejectAtOffice(day, returned);

    const again = await issue(day.phone, await copyToDraft(day.phone.store, returned.id));

    expect(again).toMatchObject({ correctsNumber: copy.number, totalGross: '12.30' });
  });
});
