import { ADMIN_PIN, startDay } from '@vanround/dev/testing';

import { fetchAccount } from '@/api/calls';
import { readInstallation } from '@/data/account/reads';

const MINUTE = 60_000;
const WRONG_PIN = '000000';

let runningFor;
beforeEach(() => {
  runningFor = vi.spyOn(performance, 'now').mockReturnValue(0);
});
afterEach(() => runningFor.mockRestore());

const wait = (milliseconds) => runningFor.mockReturnValue(performance.now() + milliseconds);

async function startWithPin() {
  const day = await startDay({ settings: { adminPin: ADMIN_PIN } });
  const check = (pin) => day.phone.session.adminPin.check(pin);

  async function guess(times) {
    for (let tries = 1; tries < times; tries++) await check(WRONG_PIN);
    return check(WRONG_PIN);
  }

  const minutesUntil = ({ until }) => (until - day.phone.clock.now()) / MINUTE;
  return { ...day, check, guess, minutesUntil };
}

test("the office's PIN is accepted offline", async () => {
  const { phone, check } = await startWithPin();
  phone.network.goOffline();
  await phone.restart();

  expect(await check(ADMIN_PIN)).toEqual({ kind: 'accepted' });
});

test('no PIN is accepted until the office has set one', async () => {
  const { phone } = await startDay();

  expect(await phone.session.adminPin.check(ADMIN_PIN)).toEqual({ kind: 'notSet' });
});

test('its hash is kept out of the database', async () => {
  const { phone } = await startWithPin();

  const { adminPinHash } = await fetchAccount(phone.session.api);

  expect(JSON.stringify(await readInstallation(phone.db))).not.toContain(adminPinHash.hash);
});

test('the right PIN gives all five tries back', async () => {
  const { check, guess } = await startWithPin();
  await guess(2);

  await check(ADMIN_PIN);

  expect(await guess(1)).toEqual({ kind: 'wrong', triesLeft: 4 });
});

describe('after five wrong tries', () => {
  test('even the right PIN is refused, also after a restart', async () => {
    const { phone, check, guess } = await startWithPin();
    await guess(5);

    await phone.restart();

    expect(await check(ADMIN_PIN)).toMatchObject({ kind: 'locked' });
  });

  test('each further one doubles the lock', async () => {
    const { guess, minutesUntil } = await startWithPin();
    expect(minutesUntil(await guess(5))).toBe(1);

    wait(MINUTE);

    expect(minutesUntil(await guess(1))).toBe(2);
  });

  test('a clock that is put forward does not shorten the lock', async () => {
    const { phone, check, guess } = await startWithPin();
    await guess(5);

    phone.clock.set('2028-01-07T09:00:00Z');

    expect(await check(ADMIN_PIN)).toMatchObject({ kind: 'locked' });
  });

  test('a clock that is put back does not stretch the lock', async () => {
    const { phone, check, guess } = await startWithPin();
    await guess(5);

    phone.clock.set('2026-01-07T09:00:00Z');
    await check(ADMIN_PIN);
    wait(MINUTE);

    expect(await check(ADMIN_PIN)).toEqual({ kind: 'accepted' });
  });

  test('a new PIN from the office lifts the lock', async () => {
    const { phone, office, check, guess } = await startWithPin();
    await guess(5);

    await office.updateSettings({ adminPin: '246801' });
    await phone.syncNow();

    expect(await check('246801')).toEqual({ kind: 'accepted' });
  });
});
