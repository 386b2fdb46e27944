import { aCustomer, startDay } from '@vanround/dev/testing';
import {
  openApp,
  pickDate,
  pressBack,
  screen,
  see,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

async function open(route = '/tasks/new') {
  const day = await startDay({
    customers: [aCustomer({ id: 'larder', name: 'Corner Larder', routeDay: 4 })],
  });
  await openApp(day.phone, route);
  return day;
}

async function addAndSend({ phone, office }) {
  await tap('Add task');
  await see('Mark done');
  await phone.sync.whenIdle();
  const [item] = await office.readFeed();
  return item.body;
}

test('a task reaches the office with its title, customer, date and steps', async () => {
  const day = await open();
  await typeInto('Title', 'Fit the "B" shelf 🧃');
  await tap('Choose a customer');
  await tap('Corner Larder');
  await tap('Pick a date');
  await pickDate('2027-01-20');
  await tap('Add step');
  await typeInto('Step 1', 'Bring brackets');

  expect(await addAndSend(day)).toMatchObject({
    title: 'Fit the "B" shelf 🧃',
    customerId: 'larder',
    dueDate: '2027-01-20',
    checklist: [{ label: 'Bring brackets' }],
  });
});

test('a task needs only a title, and is then due today', async () => {
  const day = await open();
  await typeInto('Title', 'Wash the van');

  expect(await addAndSend(day)).toMatchObject({ customerId: null, dueDate: '2027-01-07' });
});

test('a task for a customer can be due on their next route day', async () => {
  const day = await open('/tasks/new?customerId=larder');
  await typeInto('Title', 'Fit a shelf');

  await tap('Next route day, 14 Jan');

  expect(await addAndSend(day)).toMatchObject({ customerId: 'larder', dueDate: '2027-01-14' });
});

test('a removed step is left out', async () => {
  const day = await open();
  await typeInto('Title', 'Fit a shelf');
  await tap('Add step');
  await typeInto('Step 1', 'Bring brackets');

  await tap('Remove step 1');

  expect(await addAndSend(day)).toMatchObject({ checklist: [] });
});

describe('the field says so', () => {
  test('when the title is blank', async () => {
    await open();
    await typeInto('Title', '   ');

    await tap('Add task');

    await see('Enter a title');
  });

  test('when the title is over 200 characters', async () => {
    await open();

    await typeInto('Title', 'x'.repeat(201));

    await see('Use at most 200 characters');
  });

  test('when a step is over 200 characters', async () => {
    await open();
    await tap('Add step');

    await typeInto('Step 1', 'x'.repeat(201));

    await see('Use at most 200 characters');
  });
});

describe('going back', () => {
  async function startTyping(title) {
    await open('/customers/larder');
    await tap('New task');
    await typeInto('Title', title);
  }

  test('from an empty form asks nothing', async () => {
    await startTyping('');

    pressBack();

    await see('Open balance');
  });

  test('keeps typed text if the rep chooses to stay', async () => {
    await startTyping('Fit a shelf');

    pressBack();
    await tap('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fit a shelf');
  });

  test('leaves once the rep agrees to discard it', async () => {
    await startTyping('Fit a shelf');

    await tap('Back');
    await tap('Discard');

    await see('Open balance');
  });
});

describe('after the app is killed', () => {
  async function startTyping() {
    const { phone } = await open('/tasks');
    await tap('New task');
    await typeInto('Title', 'Fit a shelf');
    return phone;
  }

  test('a half-typed task is back in the form', async () => {
    const phone = await startTyping();
    await tap('Add step');
    await typeInto('Step 1', 'Bring brack');

    await openApp(phone, '/tasks/new');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Fit a shelf');
    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Bring brack');
  });

  test.each([
    ['added', ['Add task'], 'Mark done'],
    ['discarded', ['Back', 'Discard'], 'No tasks today'],
  ])('a task that was %s is not', async (_ending, buttons, nextScreen) => {
    const phone = await startTyping();
    for (const button of buttons) await tap(button);
    await see(nextScreen);

    await openApp(phone, '/tasks/new');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});
