import { aCustomer, aProduct, aTask, inVan, issue, startDay } from '@vanround/dev/testing';
import {
  openApp,
  pickDate,
  previewedPage,
  screen,
  see,
  tap,
  waitFor,
} from '@vanround/dev/testing/screens';

import { markNotDone } from '@/data/tasks/markNotDone';

/** Starting with 100.00, the rep has sold a coffee for 12.30 in cash to each of two customers. */
async function sellTwoCoffees() {
  const { phone } = await startDay({
    cashOnHand: '100.00',
    customers: [aCustomer({ id: 'deli', name: 'Deli' }), aCustomer({ id: 'kiosk', name: 'Kiosk' })],
    products: [aProduct({ id: 'coffee' })],
    stock: inVan({ coffee: '10' }),
    tasks: [aTask({ id: 'visit', title: 'Check chiller' })],
  });
  await issue(phone, { customerId: 'deli', lines: { coffee: '1' } });
  const receipt = await issue(phone, {
    type: 'receipt',
    customerId: 'kiosk',
    lines: { coffee: '1' },
  });
  return { phone, receipt };
}

function expectPageToSay(words) {
  return waitFor(async () => {
    const text = (await previewedPage()).replace(/(<[^>]*>|\s)+/g, ' ');
    expect(text).toContain(words);
  });
}

describe('the settlement list', () => {
  test('opens from Cash, for today and everyone', async () => {
    await openApp((await sellTwoCoffees()).phone, '/cash');

    await tap('Print a settlement list');

    await expectPageToSay('Opening cash €100.00 In €24.60 Out €0.00 Closing cash €124.60');
  });

  test('can be for one customer', async () => {
    await openApp((await sellTwoCoffees()).phone, '/reports/settlements');

    await tap('Customer: Everyone');
    await tap('Kiosk');

    await expectPageToSay('Customer Kiosk Settlements 1');
  });

  test('can be for a range of days', async () => {
    const { phone } = await sellTwoCoffees();
    phone.clock.set('2027-01-09T09:00:00Z');
    await openApp(phone, '/reports/settlements');

    await tap('Days: Today');
    await tap(/^From/);
    await pickDate('2027-01-06');
    await tap('Done');

    await expectPageToSay('Settlements 2');
  });
});

describe('the day report', () => {
  test('opens from Home, with the day’s sales and closing cash', async () => {
    await openApp((await sellTwoCoffees()).phone);

    await tap('Day report');

    expect(await screen.findByLabelText('Sales: €24.60')).toBeOnTheScreen();
    expect(screen.getByLabelText('Closing cash: €124.60')).toBeOnTheScreen();
  });

  test('offers no day that is still to come', async () => {
    await openApp((await startDay()).phone, '/reports/day');

    expect(await screen.findByRole('button', { name: 'Friday 8 January' })).toBeDisabled();
  });

  test('leads to a receipt that is not yet fiscalised', async () => {
    const { phone, receipt } = await sellTwoCoffees();
    await openApp(phone, '/reports/day');

    await tap(receipt.number);
    await tap('Fiscalise');

    await see('No fiscal printer is paired');
  });
});

describe('the printed day report', () => {
  test('has each task’s reason and outcome', async () => {
    const { phone } = await sellTwoCoffees();
    await markNotDone(phone.store, { taskId: 'visit', reason: 'Closed' });
    await openApp(phone, '/reports/day');

    await tap('Print preview');

    await expectPageToSay('Check chiller Closed Not done');
  });

  test('totals the documents by type and payment', async () => {
    await openApp((await sellTwoCoffees()).phone, '/print/day/2027-01-07');

    await expectPageToSay(
      'Invoice · Cash 1 €12.30 Receipt · Cash 1 €12.30 Sales less returns €24.60',
    );
  });

  test('shows a task that was finished on a later day as still open', async () => {
    const { phone } = await sellTwoCoffees();
    phone.clock.set('2027-01-08T09:00:00Z');
    await markNotDone(phone.store, { taskId: 'visit', reason: 'Closed' });
    await openApp(phone, '/reports/day');

    await tap('Pick a date');
    await pickDate('2027-01-07');
    await tap('Print preview');

    await expectPageToSay('Check chiller Open');
  });

  test('names the receipts not yet fiscalised, from earlier days too', async () => {
    const { phone, receipt } = await sellTwoCoffees();
    phone.clock.set('2027-01-08T09:00:00Z');

    await openApp(phone, '/print/day/2027-01-08');

    await expectPageToSay(`Receipts not yet fiscalised Document Gross ${receipt.number}`);
  });
});

test('the van stock report opens from Stock, with what the sales have left', async () => {
  await openApp((await sellTwoCoffees()).phone, '/stock');

  await tap('Print the van stock');

  await expectPageToSay('8 pack €10.00 €80.00');
});
