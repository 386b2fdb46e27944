import { aCustomer, aProduct, inVan, issue, signedInPhone, startDay } from '@vanround/dev/testing';

import { readCashOnHand } from '@/data/account/reads';
import { readCustomer, searchCustomers } from '@/data/customers/reads';
import { readDocument } from '@/data/documents/reads';
import { readOutbox } from '@/data/outbox/reads';
import { readVanStock } from '@/data/stock/reads';

import { movements } from '../tables';

const refusal = (status) => ({ status, body: { code: 'refused', reason: 'Not this one' } });

const BEFORE = { stock: '10', cash: '0.00', balance: '0.00', owed: [] };

function startSelling() {
  return startDay({
    customers: [aCustomer({ id: 'shop', creditLimit: '1000.00' })],
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
  });
}

async function figuresOn({ db }) {
  const { balance, openItems } = await readCustomer(db, 'shop');
  return {
    stock: (await readVanStock(db, ['coffee'])).get('coffee'),
    cash: await readCashOnHand(db),
    balance,
    owed: openItems.map((item) => item.amount),
  };
}

describe.each([
  {
    paymentMethod: 'cash',
    afterOne: { ...BEFORE, stock: '6', cash: '49.20' },
    afterTwo: { ...BEFORE, stock: '2', cash: '98.40' },
  },
  {
    paymentMethod: 'credit',
    afterOne: { ...BEFORE, stock: '6', balance: '49.20', owed: ['49.20'] },
    afterTwo: { ...BEFORE, stock: '2', balance: '98.40', owed: ['49.20', '49.20'] },
  },
])('a $paymentMethod sale of 4', ({ paymentMethod, afterOne, afterTwo }) => {
  async function sellFour(phone) {
    const { id } = await issue(phone, {
      customerId: 'shop',
      paymentMethod,
      lines: { coffee: '4' },
    });
    await phone.sync.whenIdle();
    return id;
  }

  test('counts at once, offline', async () => {
    const { phone } = await startSelling();
    phone.network.goOffline();

    await sellFour(phone);

    expect(await figuresOn(phone)).toEqual(afterOne);
  });

  test('still counts on top of figures pulled before it is sent', async () => {
    const { phone } = await startSelling();
    phone.network.dropRequest('POST /documents');
    await sellFour(phone);

    await phone.sync.refreshStock();
    await phone.sync.retrySet('customers');

    expect(await figuresOn(phone)).toEqual(afterOne);
  });

  test('counts once while its reply is lost', async () => {
    const { phone } = await startSelling();
    phone.network.loseReply('POST /documents');
    await sellFour(phone);

    phone.network.dropRequest('POST /documents');
    await phone.syncNow();

    expect(await readOutbox(phone.db)).toHaveLength(1);
    expect(await figuresOn(phone)).toEqual(afterOne);
  });

  test('counts once on the phone and on the server after it is sent twice', async () => {
    const { phone, company } = await startSelling();
    phone.network.loseReply('POST /documents');
    await sellFour(phone);

    await phone.syncNow();

    expect(await figuresOn(phone)).toEqual(afterOne);
    expect(await figuresOn(await signedInPhone(company))).toEqual(afterOne);
  });

  test("leaves no movements behind once the server's figures include it", async () => {
    const { phone } = await startSelling();
    await sellFour(phone);

    await phone.syncNow();

    expect(await phone.db.$count(movements)).toBe(0);
  });

  test('is rejected by a 422, and stops counting', async () => {
    const { phone } = await startSelling();
    phone.network.answerWith('POST /documents', refusal(422));

    const id = await sellFour(phone);

    expect(await readDocument(phone.db, id)).toMatchObject({
      state: 'rejected',
      rejectReason: 'Not this one',
    });
    expect(await figuresOn(phone)).toEqual(BEFORE);
  });

  test('stops counting when the ERP rejects it', async () => {
    const { phone, office } = await startSelling();
    await sellFour(phone);

    const [item] = await office.readFeed();
    await office.reject(item.id, 'On hold');
    await phone.syncNow();

    expect(await figuresOn(phone)).toEqual(BEFORE);
  });

  describe('that failed, with a later one sent', () => {
    async function failFirstOfTwo() {
      const { phone } = await startSelling();
      phone.network.answerWith('POST /documents', refusal(403));
      const failedId = await sellFour(phone);
      await sellFour(phone);
      await phone.syncNow();
      return { phone, failedId };
    }

    test('still counts', async () => {
      const { phone } = await failFirstOfTwo();

      expect(await figuresOn(phone)).toEqual(afterTwo);
    });

    test('counts once after Retry', async () => {
      const { phone, failedId } = await failFirstOfTwo();

      await phone.sync.retryItem(failedId);
      await phone.syncNow();

      expect(await readDocument(phone.db, failedId)).toMatchObject({ state: 'sent' });
      expect(await figuresOn(phone)).toEqual(afterTwo);
    });

    test('stops counting when it is discarded', async () => {
      const { phone, failedId } = await failFirstOfTwo();

      await phone.sync.discardItem(failedId);

      expect(await readOutbox(phone.db)).toEqual([]);
      expect(await figuresOn(phone)).toEqual(afterOne);
    });
  });
});

test('the customer list shows balances with unsent sales', async () => {
  const { phone } = await startSelling();
  phone.network.goOffline();

  await issue(phone, { customerId: 'shop', paymentMethod: 'credit', lines: { coffee: '1' } });

  const { matches } = await searchCustomers(phone.db, { limit: 10 });
  expect(matches).toMatchObject([{ balance: '12.30' }]);
});
