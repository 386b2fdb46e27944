import { fireEvent } from '@testing-library/react-native';
import { aCustomer, aProduct, inVan, issue, startDay } from '@vanround/dev/testing';
import {
  openApp,
  pressBack,
  screen,
  see,
  seeNo,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

import { registerCashEntry } from '@/data/cash/registerCashEntry';

const larder = aCustomer({
  id: 'larder',
  name: 'Corner Larder',
  balance: '150.00',
  openItems: [
    { id: 'old', number: 'F-100', dueDate: '2027-01-02', amount: '100.00' },
    { id: 'new', number: 'F-101', dueDate: '2027-01-20', amount: '50.00' },
  ],
});

async function open(route) {
  const day = await startDay({
    cashOnHand: '40.00',
    customers: [larder],
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
  });
  await openApp(day.phone, route);
  return day;
}

describe('a receipt', () => {
  test('from a one-off payer raises the cash on hand', async () => {
    await open('/cash');
    await tap('New receipt');
    await typeInto('Amount', '12,50');
    await tap('One-off payer');
    await typeInto('Payer’s name', 'Market stall 12');

    await tap('Receive €12.50');
    await see('Received');
    pressBack();

    expect(await screen.findByLabelText('Cash on hand: €52.50')).toBeOnTheScreen();
  });

  test('takes its amount from the chosen open items', async () => {
    await open('/cash/receipt');
    await tap('Choose a customer');
    await tap('Corner Larder');

    await tap('F-100');
    await tap('F-101');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150.00');
  });

  test('for less than the chosen items says what is left owed', async () => {
    await open('/cash/receipt?customerId=larder');
    await typeInto('Amount', '120');

    await tap('F-101');
    await tap('F-100');

    await see('€50.00 · leaves €30.00 owed');
  });

  test('shows the balance that it would leave', async () => {
    await open('/cash/receipt?customerId=larder');

    await typeInto('Amount', '120');

    await see('€30.00');
  });

  test('from a customer is refused until one is chosen', async () => {
    await open('/cash/receipt');
    await typeInto('Amount', '10');

    await tap('Receive €10.00');

    await see('No customer is chosen yet');
  });

  test('started from an open invoice takes it off the customer’s screen', async () => {
    await open('/customers/larder');
    await tap('F-100');
    await see('€100.00 · paid in full');

    await tap('Receive €100.00');
    await see('Documents settled');
    pressBack();

    await see('1 open invoice');
    await seeNo('F-100');
  });

  test('is made once by a double tap', async () => {
    const { phone, office } = await open('/cash/receipt?customerId=larder');
    await typeInto('Amount', '10');
    const save = await see('Receive €10.00');

    fireEvent.press(save);
    fireEvent.press(save);
    await see('Received');
    await phone.syncNow();

    expect(await office.readFeed()).toHaveLength(1);
  });

  test('with a bad amount is refused at the field, and the form is kept', async () => {
    await open('/cash/receipt');
    await tap('One-off payer');
    await typeInto('Payer’s name', 'Market stall 12');
    await typeInto('Amount', '12.505');

    await tap('Receive cash');

    await see('Use at most 2 decimal places');
    expect(screen.getByLabelText('Payer’s name')).toHaveDisplayValue('Market stall 12');
  });
});

test('a payout of more than the cash on hand is refused', async () => {
  const { phone, office } = await open('/cash/payout');
  await typeInto('Amount', '40.01');
  await typeInto('Payee’s name', 'Northquay Fuels');

  await tap('Pay out €40.01');
  await phone.syncNow();

  await see('You have only €40.00 in cash');
  expect(await office.readFeed()).toEqual([]);
});

test('a payout of more than the cash on hand is pointed out as it is typed', async () => {
  await open('/cash/payout');

  await typeInto('Amount', '40.01');

  await see('You have only €40.00 in cash');
});

describe('the list', () => {
  async function openAfterSaleAndPayout() {
    const { phone } = await open('/cash');
    await issue(phone, { customerId: 'larder', paymentMethod: 'cash', lines: { coffee: '1' } });
    await registerCashEntry(phone.store, {
      id: phone.store.newId(),
      direction: 'out',
      amount: '5.00',
      payerText: 'Northquay Fuels',
    });
    await see('−€5.00');
  }

  test('includes cash sales', async () => {
    await openAfterSaleAndPayout();

    await see('+€12.30');
  });

  test('can show payouts alone', async () => {
    await openAfterSaleAndPayout();

    await tap('Payouts 1');

    await seeNo('Corner Larder');
    await see('Northquay Fuels');
  });
});

test.each(['Cash on hand: €40.00', 'Van stock: €100.00'])('Home shows %s', async (figure) => {
  await open('/');

  expect(await screen.findByLabelText(figure)).toBeOnTheScreen();
});
