import { aCustomer, ADMIN_PIN, aTask, startDay } from '@vanround/dev/testing';
import { openApp, screen, see, seeNo, tap, typeInto } from '@vanround/dev/testing/screens';

import { markDone } from '@/data/tasks/markDone';

const REFUSAL = { status: 422, body: { code: 'invalid', reason: 'The notes are too long' } };
const OUTAGE = { status: 503, body: { code: 'unavailable', reason: 'The database is down' } };

async function open(route, settings = {}) {
  const day = await startDay({
    settings,
    tasks: [aTask({ id: 'chiller', title: 'Check chiller' })],
  });
  await openApp(day.phone, route);
  await day.phone.sync.whenIdle();
  return day;
}

describe('a data set', () => {
  test('says how many rows Sync now brought', async () => {
    const { office } = await open('/sync');
    await office.push('customers', [aCustomer(), aCustomer()]);

    await tap('Sync now');

    await see('2 updated');
  });

  test('that failed shows why until Retry succeeds', async () => {
    const { phone, office } = await open('/sync');
    await office.updateSettings({ name: 'Renamed Ltd' });
    phone.network.answerWith('GET /sync/customers', OUTAGE);
    await tap('Sync now');
    await see('The database is down');

    await tap('Retry Customers');

    await phone.sync.whenIdle();
    await seeNo('The database is down');
  });
});

test('having no signal is not shown as a failure', async () => {
  const { phone } = await open('/sync');
  phone.network.goOffline();

  await tap('Sync now');
  await phone.sync.whenIdle();

  await see('Waiting for signal');
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a failed check of the sent documents is shown', async () => {
  const { phone, office } = await open('/sync');
  await office.updateSettings({ name: 'Renamed Ltd' });
  phone.network.answerWith('GET /sync/documents', OUTAGE);

  await tap('Sync now');

  await see(/could not be checked. The database is down/);
});

describe('an outbox item', () => {
  test('that got no answer says when it is tried again', async () => {
    const { phone } = await open('/sync');
    phone.network.dropRequest('PATCH /tasks');

    await markDone(phone.store, 'chiller');

    await see(/Next try at 09:00/);
  });

  test('that was refused shows why, and is sent by Retry', async () => {
    const { phone } = await open('/sync');
    phone.network.answerWith('PATCH /tasks', REFUSAL);
    await markDone(phone.store, 'chiller');
    await see(/The notes are too long/);

    await tap(/^Retry .*Check chiller/);

    await see('Everything is sent');
  });

  test('that was refused does not count as sent', async () => {
    const { phone } = await open('/sync');
    phone.network.answerWith('PATCH /tasks', REFUSAL);

    await markDone(phone.store, 'chiller');

    await see('Needs your attention');
    await seeNo('Everything is sent');
  });

  test('is counted on Home', async () => {
    const { phone } = await open('/');
    phone.network.goOffline();

    await markDone(phone.store, 'chiller');

    await see('1 unsent item, waiting for signal');
  });
});

describe('discarding a refused item', () => {
  async function startDiscarding(settings = { adminPin: ADMIN_PIN }) {
    const { phone } = await open('/sync', settings);
    phone.network.answerWith('PATCH /tasks', REFUSAL);
    await markDone(phone.store, 'chiller');
    await tap(/The notes are too long/);
    await tap('Discard');
  }

  async function enterPin(pin) {
    await typeInto('Admin PIN', pin);
    await tap('Discard');
  }

  test('takes the admin PIN', async () => {
    await startDiscarding();

    await enterPin(ADMIN_PIN);

    await see('Everything is sent');
  });

  test('with a wrong PIN says how many attempts are left', async () => {
    await startDiscarding();

    await enterPin('000000');

    await see('Wrong PIN. 4 attempts left.');
  });

  test('is locked after five wrong PINs', async () => {
    await startDiscarding();

    for (const attemptsLeft of [4, 3, 2, 1]) {
      await enterPin('000000');
      await see(new RegExp(`Wrong PIN. ${attemptsLeft}`));
    }
    await enterPin('000000');

    await see(/Too many wrong PINs. Try again at 09:/);
  });

  test('says so when the office has set no PIN', async () => {
    await startDiscarding({});

    await enterPin('000000');

    await see(/hasn’t set an admin PIN/);
  });
});

describe('signing out', () => {
  test('is blocked while the outbox has an unsent item', async () => {
    const { phone } = await open('/settings');
    phone.network.goOffline();

    await markDone(phone.store, 'chiller');

    await see('Sync before signing out');
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
  });

  test('leads to sign-in once it is confirmed', async () => {
    await open('/settings');
    await tap('Sign out');
    await see('Sign out?');

    await tap('Sign out');

    await see('Use the details your office gave you.');
  });
});
