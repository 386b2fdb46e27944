import { aCustomer, aPackaging, aTask, startDay } from '@vanround/dev/testing';
import { openApp, pickDate, see, seeNo, tap, typeInto } from '@vanround/dev/testing/screens';
import { Linking } from 'react-native';

import { markNotDone } from '@/data/tasks/markNotDone';
import { saveNotes } from '@/data/tasks/saveNotes';

const larder = aCustomer({
  id: 'larder',
  name: 'Corner Larder',
  routeDay: 4,
  phone: '+353 1 555 0142',
  balance: '640.20',
  creditLimit: '1500.00',
});
const hotel = aCustomer({
  name: 'Harbour View Hotel',
  routeDay: 5,
  balance: '2310.00',
  creditLimit: '2000.00',
});

async function open(route, customers = [larder, hotel]) {
  const { phone } = await startDay({ packagings: [aPackaging({ id: 'crate' })], customers });
  await openApp(phone, route);
}

describe('the customer list', () => {
  test('narrows as the rep types', async () => {
    await open('/customers');

    await typeInto('Search customers', 'lard');

    await see('1 found');
    await seeNo('Harbour View Hotel');
  });

  test('shows the route of a picked date', async () => {
    await open('/customers');

    await tap('Pick a date');
    await pickDate('2027-01-15');

    await see('1 on Friday’s route');
    await seeNo('Corner Larder');
  });

  test('offers all days when the search has no match on the chosen one', async () => {
    await open('/customers');
    await tap('Fri');
    await typeInto('Search customers', 'larder');

    await tap('Show all days');

    await see('Corner Larder');
  });

  test('marks a customer who is over their limit', async () => {
    await open('/customers', [hotel]);

    await see('Over limit');
  });

  test('marks a customer with an overdue invoice', async () => {
    const invoice = { id: 'old', number: 'F-100', dueDate: '2027-01-06', amount: '640.20' };
    await open('/customers', [{ ...larder, openItems: [invoice] }]);

    await see('Overdue');
  });

  test('opens a customer whose ERP id has slashes, spaces and a percent sign', async () => {
    await open('/customers', [{ ...larder, id: 'IE/North 50%41?#' }]);

    await tap('Corner Larder');

    await see('Open balance');
  });
});

describe('a customer', () => {
  test('shows how much credit is left', async () => {
    await open('/customers/larder');

    await see('€859.80 left');
  });

  test('shows the packaging that they hold', async () => {
    await open('/customers/larder', [{ ...larder, packagingBalance: { crate: 12 } }]);

    await see('12 × Crate');
  });

  test('is dialled with Call', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await open('/customers/larder');

    await tap('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+35315550142');
  });

  test('who has left the rep’s list is explained', async () => {
    await open('/customers/gone');

    await see('No longer on your list');
  });
});

describe('a customer’s tasks', () => {
  const chiller = aTask({
    id: 'chiller',
    customerId: 'larder',
    title: 'Check chiller',
    instructions: 'Use the probe',
  });
  const crates = aTask({ customerId: 'larder', title: 'Swap crates' });

  async function openWith(tasks) {
    const { phone } = await startDay({ customers: [larder], tasks });
    await openApp(phone, '/customers/larder');
    return phone;
  }

  test('Complete task opens the only open one', async () => {
    await openWith([chiller]);

    await tap('Complete task');

    await see('Use the probe');
  });

  test('Complete task asks which of several', async () => {
    await openWith([crates, chiller]);

    await tap('Complete task');
    await see('Which task?');
    await tap('Check chiller');

    await see('Use the probe');
  });

  test('Complete task offers a new one for that customer when none is open', async () => {
    await openWith([]);

    await tap('Complete task');
    await tap('Record work that wasn’t planned');

    await see('Add task');
    await see('Corner Larder');
  });

  test('a finished one is a recent visit, with its reason and notes', async () => {
    const { store } = await openWith([chiller]);

    await saveNotes(store, { taskId: 'chiller', notes: 'Shutters down' });
    await markNotDone(store, { taskId: 'chiller', reason: 'Closed' });

    await see('Today · Closed');
    await see('Shutters down');
  });
});
