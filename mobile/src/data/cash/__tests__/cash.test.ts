import {
  aCustomer,
  aProduct,
  inVan,
  issue,
  signedInPhone,
  startDay,
  TODAY,
} from '@vanround/dev/testing';

import { readCashOnHand } from '@/data/account/reads';
import { readCustomer } from '@/data/customers/reads';
import { startReturn } from '@/data/drafts/startReturn';

import { countCashBook, readCashBook, readCashTotals } from '../cashBook';
import { readCashEntry } from '../reads';
import { registerCashEntry } from '../registerCashEntry';

const REFUSAL = { status: 422, body: { code: 'refused', reason: 'Not this one' } };

const shop = aCustomer({
  id: 'shop',
  creditLimit: '1000.00',
  balance: '150.00',
  openItems: [
    { id: 'newer', number: 'FV/2', dueDate: '2027-01-05', amount: '50.00' },
    { id: 'older', number: 'FV/1', dueDate: '2026-12-20', amount: '100.00' },
  ],
});

async function startWithFloat() {
  const day = await startDay({
    cashOnHand: '100.00',
    customers: [shop],
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
  });
  const { phone } = day;

  async function enter(direction, values) {
    const entry = { id: phone.store.newId(), direction, payerText: 'Market stall', ...values };
    const result = await registerCashEntry(phone.store, entry);
    await phone.sync.whenIdle();
    return { ...result, id: entry.id };
  }
  return {
    ...day,
    receive: (values) => enter('in', values),
    payOut: (values) => enter('out', values),
  };
}

describe('a receipt', () => {
  const paying120 = { customerId: 'shop', amount: '120.00', openItemIds: ['newer', 'older'] };
  const owing30 = { balance: '30.00', openItems: [{ id: 'newer', amount: '30.00' }] };

  test('settles the chosen open items oldest first, offline', async () => {
    const { phone, receive } = await startWithFloat();
    phone.network.goOffline();

    await receive(paying120);

    expect(await readCustomer(phone.db, 'shop')).toMatchObject(owing30);
  });

  test('counts once after its reply was lost, on a new phone too', async () => {
    const { phone, company, receive } = await startWithFloat();
    phone.network.loseReply('POST /cash');
    await receive(paying120);

    await phone.syncNow();

    for (const { db } of [phone, await signedInPhone(company)]) {
      expect(await readCashOnHand(db)).toBe('220.00');
      expect(await readCustomer(db, 'shop')).toMatchObject(owing30);
      expect(await readCashBook(db, { limit: 10 })).toMatchObject([{ state: 'sent' }]);
    }
  });

  test('settles a sale that has not been sent yet', async () => {
    const { phone, receive } = await startWithFloat();
    phone.network.goOffline();
    const sale = await issue(phone, {
      customerId: 'shop',
      paymentMethod: 'credit',
      lines: { coffee: '1' },
    });

    await receive({ customerId: 'shop', amount: sale.totalGross, openItemIds: [sale.id] });

    const { openItems } = await readCustomer(phone.db, 'shop');
    expect(openItems.map((item) => item.id)).toEqual(['older', 'newer']);
  });

  test('saved twice at once makes one entry', async () => {
    const { phone, receive } = await startWithFloat();
    const form = { id: phone.store.newId(), amount: '25.00' };

    await Promise.all([receive(form), receive(form)]);

    expect(await readCashOnHand(phone.db)).toBe('125.00');
  });

  test.each([
    ['amount', '0'],
    ['amount', '-5'],
    ['amount', '12.505'],
    ['amount', 'ten'],
    ['payerText', '  ab  '],
    ['customerId', 'deleted meanwhile'],
  ])('is refused at its %s when that is "%s"', async (field, value) => {
    const { receive } = await startWithFloat();

    expect(await receive({ amount: '5', [field]: value })).toMatchObject({ ok: false, field });
  });
});

describe('a payout', () => {
  test('may take all the cash on hand', async () => {
    const { phone, payOut } = await startWithFloat();

    await payOut({ amount: '100.00' });

    expect(await readCashOnHand(phone.db)).toBe('0.00');
  });

  test('of a cent more is refused', async () => {
    const { payOut } = await startWithFloat();

    expect(await payOut({ amount: '100.01' })).toMatchObject({
      field: 'amount',
      message: 'You have only €100.00 in cash',
    });
  });

  test('that is refused uses no number', async () => {
    const { phone, payOut } = await startWithFloat();
    await payOut({ amount: '500.00' });

    const { id } = await payOut({ amount: '5.00' });

    expect((await readCashEntry(phone.db, id)).number).toMatch(/^OUT\/.+\/00001$/);
  });

  test('to a customer raises their balance', async () => {
    const { phone, payOut } = await startWithFloat();

    await payOut({ customerId: 'shop', amount: '10.00' });

    expect((await readCustomer(phone.db, 'shop')).balance).toBe('160.00');
  });
});

describe('an entry that the server refuses', () => {
  async function haveReceiptRefused() {
    const { phone, receive } = await startWithFloat();
    phone.network.answerWith('POST /cash', REFUSAL);
    const { id } = await receive({ amount: '25.00' });
    return { phone, id };
  }

  test('still counts, and says why it was not sent', async () => {
    const { phone } = await haveReceiptRefused();

    expect(await readCashOnHand(phone.db)).toBe('125.00');
    expect(await readCashBook(phone.db, { limit: 10 })).toMatchObject([
      { sendError: 'Not this one' },
    ]);
  });

  test('stops counting when it is discarded', async () => {
    const { phone, id } = await haveReceiptRefused();

    await phone.sync.discardItem(id);

    expect(await readCashOnHand(phone.db)).toBe('100.00');
    expect(await readCashBook(phone.db, { limit: 10 })).toEqual([]);
  });
});

describe('the cash book', () => {
  async function workTwoDays() {
    const { phone, receive, payOut } = await startWithFloat();
    const oneCoffee = { customerId: 'shop', paymentMethod: 'cash', lines: { coffee: '1' } };
    phone.clock.set('2027-01-06T15:00:00Z');
    await receive({ amount: '25.00' });
    phone.clock.set(`${TODAY}T09:00:00Z`);
    phone.network.answerWith('POST /documents', REFUSAL);
    await issue(phone, { ...oneCoffee, note: 'Rejected' });
    await issue(phone, { ...oneCoffee, paymentMethod: 'credit' });
    await issue(phone, { ...oneCoffee, type: 'order' });
    await issue(phone, oneCoffee);
    phone.clock.set(`${TODAY}T10:00:00Z`);
    await payOut({ amount: '45.00' });
    return phone.db;
  }

  test('lists only what moved cash, newest first', async () => {
    const db = await workTwoDays();

    expect(await readCashBook(db, { limit: 10 })).toMatchObject([
      { source: 'cash', direction: 'out', amount: '45.00' },
      { source: 'document', direction: 'in', amount: '12.30', name: shop.name },
      { source: 'cash', direction: 'in', amount: '25.00', name: 'Market stall' },
    ]);
  });

  test('counts its lines in each direction', async () => {
    const db = await workTwoDays();

    expect(await countCashBook(db)).toEqual({ in: 2, out: 1 });
  });

  test('has a cash refund among the money that went out', async () => {
    const { phone } = await startWithFloat();
    const sale = await issue(phone, {
      customerId: 'shop',
      paymentMethod: 'cash',
      lines: { coffee: '1' },
    });

    await issue(phone, await startReturn(phone.store, sale.id));

    expect(await readCashBook(phone.db, { direction: 'out' })).toMatchObject([
      { source: 'document', direction: 'out', amount: '12.30' },
    ]);
  });

  test("adds up one day's in and out", async () => {
    const db = await workTwoDays();

    expect(await readCashTotals(db, TODAY)).toEqual({ in: '12.30', out: '45.00' });
  });
});
