import { draftOf, issue, register } from '@vanround/dev/testing';

import { approve } from '../approve';
import { chooseBuyer } from '../changeHeader';
import { changeLine } from '../changeLine';
import { COFFEE, coffees, DELI, firstLineId, priced, startSelling, TEA } from './shop';

async function enterPin(phone, id) {
  const { requests } = await register(phone, id);
  await approve(phone.store, id, requests);
}

describe('with a minimum price of 9.60', () => {
  async function draftWithDiscount(discountPct) {
    const day = await startSelling({
      settings: { marginType: 'normal', minMarginPct: '20' },
      products: [{ ...COFFEE, costPrice: '8.00' }, TEA],
    });
    const id = await draftOf(day.phone, coffees('1'));
    const lineId = await firstLineId(day.phone, id);
    await changeLine(day.phone.store, { lineId, discountPct });
    return { ...day, id, lineId };
  }

  test('a line exactly on it passes', async () => {
    const { phone, id } = await draftWithDiscount('4');

    expect(await register(phone, id)).toMatchObject({ ok: true });
  });

  test('a line below it names it', async () => {
    const { phone, id } = await draftWithDiscount('5');

    expect((await priced(phone, id)).lines).toMatchObject([{ minimumPrice: '9.60' }]);
  });

  test('the approval of a line below it reaches the office', async () => {
    const { phone, office, id } = await draftWithDiscount('5');

    await enterPin(phone, id);
    await issue(phone, id);
    await phone.syncNow();

    const [{ body }] = await office.readFeed();
    expect(body.approvals).toMatchObject([{ kind: 'margin', productId: 'coffee' }]);
  });

  test('lowering an approved price asks again', async () => {
    const { phone, id, lineId } = await draftWithDiscount('5');
    await enterPin(phone, id);

    await changeLine(phone.store, { lineId, discountPct: '6' });

    expect(await register(phone, id)).toMatchObject({ refusal: 'pinNeeded' });
  });
});

describe('with a credit limit of two coffees', () => {
  const customers = ['deli', 'kiosk'].map((id) => ({ ...DELI, id, creditLimit: '24.60' }));
  const onCredit = (qty, type = 'invoice') => coffees(qty, { type, paymentMethod: 'credit' });

  test('a sale exactly on it passes', async () => {
    const { phone } = await startSelling({ customers });

    expect(await register(phone, await draftOf(phone, onCredit('2')))).toMatchObject({ ok: true });
  });

  test('an unsent sale by transfer counts against it', async () => {
    const { phone } = await startSelling({ customers });
    phone.network.goOffline();
    await issue(phone, coffees('2', { paymentMethod: 'transfer' }));

    const { requests } = await register(phone, await draftOf(phone, onCredit('1')));

    expect(requests).toMatchObject([{ kind: 'creditLimit' }]);
  });

  test('an order past it needs no PIN', async () => {
    const { phone } = await startSelling({ customers });

    const result = await register(phone, await draftOf(phone, onCredit('3', 'order')));

    expect(result).toMatchObject({ ok: true });
  });

  test('an approval does not move to another customer', async () => {
    const { phone } = await startSelling({ customers });
    const id = await draftOf(phone, onCredit('3'));
    await enterPin(phone, id);

    await chooseBuyer(phone.store, id, { customerId: 'kiosk' });

    expect(await register(phone, id)).toMatchObject({ refusal: 'pinNeeded' });
  });
});
