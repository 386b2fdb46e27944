import { aPromotion, aRebateRule, draftOf, register } from '@vanround/dev/testing';

import { acceptNewPrices } from '../acceptNewPrices';
import { addProduct } from '../addProduct';
import { chooseBuyer } from '../changeHeader';
import { changeLine, stepLine } from '../changeLine';
import { deleteDraft, deleteDraftIfEmpty } from '../deleteDraft';
import { listDrafts } from '../listDrafts';
import {
  changeAtOffice,
  COFFEE,
  coffees,
  DELI,
  firstLineId,
  freeWithThreeCoffees,
  priced,
  startSelling,
  THREE_COFFEES,
} from './shop';

describe('a draft', () => {
  test('survives the app being killed', async () => {
    const { phone } = await startSelling();
    const id = await draftOf(phone, coffees('2', { note: 'Side door' }));

    await phone.restart();

    expect(await priced(phone, id)).toMatchObject({ note: 'Side door', totalGross: '24.60' });
  });

  test('starts in the company’s price mode', async () => {
    const { phone } = await startSelling({ settings: { defaultPriceMode: 'gross' } });

    expect(await priced(phone, await draftOf(phone))).toMatchObject({ priceMode: 'gross' });
  });

  test('of a receipt starts in gross mode', async () => {
    const { phone } = await startSelling();

    const id = await draftOf(phone, { type: 'receipt' });

    expect(await priced(phone, id)).toMatchObject({ priceMode: 'gross' });
  });

  test('of an order is for the customer’s next route day', async () => {
    const { phone } = await startSelling({ customers: [{ ...DELI, routeDay: 1 }] });

    const id = await draftOf(phone, { type: 'order', customerId: 'deli' });

    expect(await priced(phone, id)).toMatchObject({ deliveryDate: '2027-01-11' });
  });

  test('is deleted on leaving only if it is empty', async () => {
    const { phone } = await startSelling();
    const empty = await draftOf(phone);
    const begun = await draftOf(phone, coffees('1'));

    await deleteDraftIfEmpty(phone.store, empty);
    await deleteDraftIfEmpty(phone.store, begun);

    expect(await priced(phone, empty)).toBeNull();
    expect(await listDrafts(phone.db)).toMatchObject([{ id: begun, lineCount: 1 }]);
  });

  test('can be deleted with its lines', async () => {
    const { phone } = await startSelling();

    await deleteDraft(phone.store, await draftOf(phone, coffees('1')));

    expect(await listDrafts(phone.db)).toEqual([]);
  });
});

describe('its lines', () => {
  test('adding a product again raises its quantity', async () => {
    const { phone } = await startSelling();
    const draftId = await draftOf(phone, coffees('2'));

    await addProduct(phone.store, { draftId, productId: 'coffee' });

    expect((await priced(phone, draftId)).lines).toMatchObject([{ qty: '3' }]);
  });

  test('quick taps on the stepper all count', async () => {
    const { phone } = await startSelling();
    const id = await draftOf(phone, coffees('1'));
    const lineId = await firstLineId(phone, id);

    await Promise.all([1, 1, 1].map((by) => stepLine(phone.store, { lineId, by })));

    expect((await priced(phone, id)).lines).toMatchObject([{ qty: '4' }]);
  });

  test('stepping down to zero removes the line', async () => {
    const { phone } = await startSelling();
    const id = await draftOf(phone, coffees('1'));

    await stepLine(phone.store, { lineId: await firstLineId(phone, id), by: -1 });

    expect((await priced(phone, id)).lines).toEqual([]);
  });

  test.each([
    [{ qty: '0' }, 'badQuantity'],
    [{ qty: '1.5' }, 'badQuantity'],
    [{ discountPct: '101' }, 'badDiscount'],
  ])('%o is refused as %s', async (change, refusal) => {
    const { phone } = await startSelling();
    const lineId = await firstLineId(phone, await draftOf(phone, coffees('1')));

    expect(await changeLine(phone.store, { lineId, ...change })).toMatchObject({ refusal });
  });

  test('a promotion’s free goods appear on a line of their own', async () => {
    const { phone } = await startSelling({ promotions: [freeWithThreeCoffees('tea')] });

    const { lines } = await priced(phone, await draftOf(phone, coffees('7')));

    expect(lines[1]).toMatchObject({ name: 'Tea', qty: '2', lineGross: '0.00', isEditable: false });
  });
});

describe('its buyer', () => {
  const withRebate = {
    customers: [{ ...DELI, rebateGroupId: 'gold' }],
    'rebate-rules': [aRebateRule({ rebateGroupId: 'gold', productId: 'coffee', percent: '5' })],
  };

  test('choosing a customer brings their rebate, which is no surprise change', async () => {
    const { phone } = await startSelling(withRebate);
    const id = await draftOf(phone, { lines: { coffee: '2' } });

    await chooseBuyer(phone.store, id, { customerId: 'deli' });

    expect(await priced(phone, id)).toMatchObject({ totalNet: '19.00', priceChange: null });
  });

  test('a one-off buyer has no rebate and no credit', async () => {
    const { phone } = await startSelling(withRebate);
    const id = await draftOf(phone, coffees('2', { paymentMethod: 'credit' }));

    await chooseBuyer(phone.store, id, {
      buyer: { name: 'Stall 12', address: 'Quay', taxId: null },
    });

    expect(await priced(phone, id)).toMatchObject({ totalNet: '20.00', paymentMethod: 'cash' });
  });
});

describe('when a sync changes its prices', () => {
  async function draftThenChange(change) {
    const day = await startSelling();
    const id = await draftOf(day.phone, coffees('1'));
    await changeAtOffice(day, 'products', { ...COFFEE, ...change });
    return { phone: day.phone, id };
  }

  test('it says what they were', async () => {
    const { phone, id } = await draftThenChange({ netPrice: '20.00' });

    expect((await priced(phone, id)).priceChange).toMatchObject({
      totalBefore: '12.30',
      lines: [{ name: 'Coffee', before: '12.30', after: '24.60' }],
    });
  });

  test('it registers only once the rep has accepted them', async () => {
    const { phone, id } = await draftThenChange({ netPrice: '20.00' });
    expect(await register(phone, id)).toMatchObject({ refusal: 'pricesChanged' });

    await acceptNewPrices(phone.store, id);

    expect(await register(phone, id)).toMatchObject({ ok: true });
  });

  test('a new name alone is not a change', async () => {
    const { phone, id } = await draftThenChange({ name: 'House blend' });

    expect((await priced(phone, id)).priceChange).toBeNull();
  });

  test('a promotion that ended overnight is one', async () => {
    const promotions = [aPromotion({ requiredItems: THREE_COFFEES })];
    const { phone } = await startSelling({ promotions });
    const id = await draftOf(phone, coffees('3'));

    expect(await priced(phone, id, '2027-01-08')).toMatchObject({
      totalGross: '36.90',
      priceChange: { totalBefore: '33.21' },
    });
  });
});
