import { draftOf, issue, register, signedInPhone } from '@vanround/dev/testing';

import { readDocument } from '@/data/documents/reads';

import { addProduct } from '../addProduct';
import { chooseBuyer } from '../changeHeader';
import { deleteDraft } from '../deleteDraft';
import {
  changeAtOffice,
  COFFEE,
  coffees,
  DELI,
  freeWithThreeCoffees,
  startSelling,
  TEA,
} from './shop';

const counterOf = ({ number }) => number.replace(/\/.*\//, ' ');

describe('numbers', () => {
  test('run without gaps in each type', async () => {
    const { phone } = await startSelling();

    const documents = [];
    for (const type of ['invoice', 'order', 'invoice']) {
      documents.push(await issue(phone, coffees('1', { type })));
    }

    expect(documents.map(counterOf)).toEqual(['INV 00001', 'ORD 00001', 'INV 00002']);
  });

  test('are not used by a blocked attempt', async () => {
    const { phone } = await startSelling();
    await register(phone, await draftOf(phone, coffees('11')));

    expect(counterOf(await issue(phone, coffees('1')))).toBe('INV 00001');
  });

  test('are not repeated by a second phone', async () => {
    const { phone, company } = await startSelling();
    const secondPhone = await signedInPhone(company);

    const first = await issue(phone, coffees('1'));
    const second = await issue(secondPhone, coffees('1'));

    expect(second.number).not.toBe(first.number);
  });

  test('a double tap registers once', async () => {
    const { phone, office } = await startSelling();
    const id = await draftOf(phone, coffees('1'));

    const [first, second] = await Promise.all([register(phone, id), register(phone, id)]);
    await phone.syncNow();

    expect(second).toEqual(first);
    expect(await office.readFeed()).toMatchObject([{ body: { number: first.number } }]);
  });
});

describe('the stock check', () => {
  test('counts free goods with the paid ones', async () => {
    const { phone } = await startSelling({ promotions: [freeWithThreeCoffees('coffee')] });

    const { shortages } = await register(phone, await draftOf(phone, coffees('9')));

    expect(shortages).toMatchObject([{ wanted: '12', available: '10', short: '2' }]);
  });

  test('counts sales that have not been sent', async () => {
    const { phone } = await startSelling();
    phone.network.goOffline();
    await issue(phone, coffees('8'));

    const { shortages } = await register(phone, await draftOf(phone, coffees('3')));

    expect(shortages).toMatchObject([{ available: '2' }]);
  });

  test('marks a sale as unverified only when the server was not reached', async () => {
    const { phone } = await startSelling();
    const online = await issue(phone, coffees('1'));

    phone.network.goOffline();
    const offline = await issue(phone, coffees('1'));

    expect([online.stockUnverified, offline.stockUnverified]).toEqual([false, true]);
  });

  test('does not apply to an order', async () => {
    const { phone } = await startSelling();

    const result = await register(phone, await draftOf(phone, coffees('500', { type: 'order' })));

    expect(result).toMatchObject({ ok: true });
  });
});

describe('a draft is refused', () => {
  test.each([
    ['with no lines', { customerId: 'deli' }, 'noLines'],
    ['as an invoice for nobody', { lines: { coffee: '1' } }, 'buyer'],
    [
      'as a receipt on credit for nobody',
      { type: 'receipt', paymentMethod: 'credit', lines: { tea: '1' } },
      'buyer',
    ],
    [
      'as an order for yesterday',
      coffees('1', { type: 'order', deliveryDate: '2027-01-06' }),
      'deliveryDate',
    ],
    ['with a note that the API would refuse', coffees('1', { note: 'x'.repeat(1001) }), 'invalid'],
  ])('%s', async (_, outline, refusal) => {
    const { phone } = await startSelling();

    expect(await register(phone, await draftOf(phone, outline))).toMatchObject({ refusal });
  });

  test('with an amount that the API would refuse', async () => {
    const { phone } = await startSelling({ products: [{ ...COFFEE, netPrice: '999999999' }, TEA] });

    const result = await register(phone, await draftOf(phone, coffees('9999', { type: 'order' })));

    expect(result.message).toBe('An amount on this document is too large to book');
  });

  test.each([
    ['products', 'coffee', 'productGone'],
    ['customers', 'deli', 'buyer'],
  ])('once the office has deleted one of its %s', async (set, deletedId, refusal) => {
    const { phone, office } = await startSelling();
    const id = await draftOf(phone, coffees('1'));
    await office.remove(set, [deletedId]);
    await phone.syncNow();

    expect(await register(phone, id)).toMatchObject({ refusal });
  });
});

describe('a registered document', () => {
  test('is queued until the office has it, and then sent', async () => {
    const { phone } = await startSelling({ promotions: [freeWithThreeCoffees('tea')] });
    phone.network.goOffline();
    const { id, state } = await issue(phone, coffees('3'));

    phone.network.goOnline();
    await phone.syncNow();

    expect([state, (await readDocument(phone.db, id)).state]).toEqual(['queued', 'sent']);
  });

  test('on credit falls due after the customer’s payment days', async () => {
    const { phone } = await startSelling({ customers: [{ ...DELI, paymentDays: 14 }] });

    const { dueDate } = await issue(phone, coffees('1', { paymentMethod: 'credit' }));

    expect(dueDate).toBe('2027-01-21');
  });

  test('names its one-off buyer to the office', async () => {
    const { phone, office } = await startSelling();
    const buyer = { name: 'Stall 12', address: 'Market Place', taxId: null };
    const id = await draftOf(phone, { lines: { coffee: '1' } });
    await chooseBuyer(phone.store, id, { buyer });

    await issue(phone, id);
    await phone.syncNow();

    expect(await office.readFeed()).toMatchObject([{ body: { buyer, customerId: null } }]);
  });

  test('can be neither edited nor deleted', async () => {
    const { phone } = await startSelling();
    const { id } = await issue(phone, coffees('1'));

    await deleteDraft(phone.store, id);
    await expect(addProduct(phone.store, { draftId: id, productId: 'tea' })).rejects.toThrow(
      'registered',
    );

    expect((await readDocument(phone.db, id)).lines).toHaveLength(1);
  });

  test('stays as it was when its customer and product change', async () => {
    const day = await startSelling();
    const { id, buyer, lines } = await issue(day.phone, coffees('1'));

    await day.office.remove('customers', ['deli']);
    await changeAtOffice(day, 'products', { ...COFFEE, name: 'House blend', netPrice: '99.00' });

    expect(await readDocument(day.phone.db, id)).toMatchObject({ buyer, lines });
  });
});
