import {
  aCustomer,
  aPackaging,
  aProduct,
  aRebateRule,
  inVan,
  issue,
  startDay,
  VAN_ID,
  type TestCompany,
  type TestPhone,
} from '@vanround/dev/testing';
import { signIn } from '@vanround/dev/erp/signIn';
import { toAmount, toQuantity } from '@vanround/domain';

import { readCashOnHand } from '@/data/account/reads';
import { registerCashEntry, type NewCashEntry } from '@/data/cash/registerCashEntry';
import { readCustomer } from '@/data/customers/reads';
import { addProduct } from '@/data/drafts/addProduct';
import { startReturn } from '@/data/drafts/startReturn';
import { readVanItems } from '@/data/stock/vanItems';

const MORNING = {
  cashOnHand: '50.00',
  stock: inVan({ coffee: '5', cheddar: '2', crate: '10' }),
  packagings: [aPackaging({ id: 'crate' })],
  products: [
    aProduct({ id: 'coffee', netPrice: '10.00', vatRate: '23' }),
    aProduct({ id: 'cheddar', netPrice: '14.40', vatRate: '0', weighted: true }),
  ],
  'rebate-rules': [aRebateRule({ rebateGroupId: 'shops', productId: 'coffee', percent: '5' })],
  customers: [
    aCustomer({ id: 'bakery' }),
    aCustomer({
      id: 'larder',
      rebateGroupId: 'shops',
      creditLimit: '500.00',
      balance: '150.00',
      packagingBalance: { crate: 8 },
      openItems: [
        { id: 'older', number: 'SI-1', dueDate: '2026-12-20', amount: '100.00' },
        { id: 'newer', number: 'SI-2', dueDate: '2026-12-28', amount: '50.00' },
      ],
    }),
  ],
};

const EVENING = {
  // 50.00 + 54.90 + 120.00 − 45.00 + 12.30 − 170.00
  cash: '22.20',
  van: {
    // 5 + 20 − 3 − 10 + 2 makes 14, but 13 were counted, and 1 was sold after that.
    coffee: '12',
    // 2 + 3 − 1.25
    cheddar: '3.75',
    // 10 + 6 − 4
    crate: '12',
  },
  // 150.00 + 116.85 − 23.37 − 120.00
  balance: '123.48',
  // The rest of the newer old invoice, and today's less the return.
  owed: ['30.00', '93.48'],
  // 8 − 6 + 4
  packaging: { crate: 6 },
};

async function workWithSignal(phone: TestPhone) {
  await issue(phone, { type: 'goodsReceipt', lines: { coffee: '20', cheddar: '3' } });
  // 3 × 12.30 + 1.25 × 14.40 = 54.90
  await issue(phone, {
    customerId: 'bakery',
    paymentMethod: 'cash',
    lines: { coffee: '3', cheddar: '1.25' },
  });
  // 10 × 9.50 + 23% = 116.85
  const creditSale = await issue(phone, {
    customerId: 'larder',
    paymentMethod: 'credit',
    lines: { coffee: '10' },
  });
  await phone.syncNow();
  return creditSale.id;
}

async function workWithoutSignal(phone: TestPhone, creditSaleId: string) {
  phone.network.goOffline();
  // 2 × 9.50 + 23% = 23.37
  const draftId = await startReturn(phone.store, creditSaleId, []);
  await addProduct(phone.store, { draftId, productId: 'coffee', qty: '2' });
  await issue(phone, draftId);
  await issue(phone, { type: 'packagingIn', customerId: 'larder', lines: { crate: '6' } });
  await issue(phone, { type: 'packagingOut', customerId: 'larder', lines: { crate: '4' } });
  await moveCash(phone, {
    direction: 'in',
    amount: '120.00',
    customerId: 'larder',
    openItemIds: ['older', 'newer'],
  });
  await phone.restart();
  await moveCash(phone, { direction: 'out', amount: '45.00', payerText: 'Northquay Fuels' });
  await issue(phone, { type: 'stockCount', lines: { coffee: '13' } });
  await issue(phone, { type: 'receipt', lines: { coffee: '1' } });
  await moveCash(phone, { direction: 'out', amount: '170.00', payerText: 'Depot cashier' });
}

async function moveCash({ store }: TestPhone, entry: Omit<NewCashEntry, 'id'>) {
  expect(await registerCashEntry(store, { id: store.newId(), ...entry })).toEqual({ ok: true });
}

function figuresOf(cash, stock, customer) {
  return {
    cash: toAmount(cash),
    van: Object.fromEntries(stock.map(({ productId, qty }) => [productId, toQuantity(qty)])),
    balance: toAmount(customer.balance),
    owed: customer.openItems.map((item) => toAmount(item.amount)).sort(),
    packaging: customer.packagingBalance,
  };
}

async function figuresOnPhone({ db }: TestPhone) {
  return figuresOf(
    await readCashOnHand(db),
    await readVanItems(db, {}),
    await readCustomer(db, 'larder'),
  );
}

async function figuresOnServer({ apiUrl, rep }: TestCompany) {
  const call = await signIn(apiUrl, rep);
  const { cashOnHand } = await call('GET', '/account');
  const stock = await call('GET', `/stock?warehouseId=${VAN_ID}`);
  const { items: customers } = await call('GET', '/sync/customers');
  const larder = customers.find(({ id }) => id === 'larder');
  return figuresOf(cashOnHand, stock, larder);
}

async function workWholeDay() {
  const day = await startDay(MORNING);
  await workWithoutSignal(day.phone, await workWithSignal(day.phone));
  return day;
}

async function regainSignal(phone: TestPhone) {
  phone.network.goOnline();
  await phone.sync.whenIdle();
}

describe('after a whole day, half of it without signal', () => {
  test("the phone has the evening's figures before it has sent them", async () => {
    const { phone } = await workWholeDay();

    expect(await figuresOnPhone(phone)).toEqual(EVENING);
  });

  test('the phone and the server agree on them once the signal is back', async () => {
    const { phone, company } = await workWholeDay();

    await regainSignal(phone);

    expect(await figuresOnPhone(phone)).toEqual(EVENING);
    expect(await figuresOnServer(company)).toEqual(EVENING);
  });

  test('the office gets each piece of work once, in the order it was done', async () => {
    const { phone, office } = await workWholeDay();

    await regainSignal(phone);

    const prefixes = (await office.readFeed()).map(({ body }) => body.number.slice(0, 3));
    expect(prefixes.join(' ')).toBe('GRN INV INV RET PKI PKO CIN OUT CNT REC OUT');
  });
});
