import { aTask, openCompany, startDay, testPhone } from '@vanround/dev/testing';

import { readOutbox } from '@/data/outbox/reads';
import { markDone } from '@/data/tasks/markDone';
import { readTask } from '@/data/tasks/reads';

const statusOf = (phone) => phone.auth.state.get().status;

describe('signing in', () => {
  async function freshInstall() {
    const company = await openCompany();
    return { phone: testPhone(company), rep: company.rep };
  }

  test('with a wrong password says "Invalid credentials"', async () => {
    const { phone, rep } = await freshInstall();

    const result = await phone.signIn({ ...rep, password: 'wrong' });

    expect(result).toEqual({ ok: false, problem: 'invalid', message: 'Invalid credentials' });
  });

  test('gives up on a server that is silent for 15 s', async () => {
    const { phone, rep } = await freshInstall();
    const request = phone.network.hold('POST /auth/login');

    const result = phone.signIn(rep);
    await request.reached;
    phone.clock.advance(15_000);

    expect(await result).toMatchObject({ ok: false, problem: 'unavailable' });
  });

  test('leaves no session behind when it is cut off half way', async () => {
    const { phone, rep } = await freshInstall();
    phone.network.dropRequest('GET /account');

    await phone.signIn(rep);
    await phone.restart();

    expect(statusOf(phone)).toBe('signedOut');
  });
});

test('a stored session opens with no network', async () => {
  const { phone } = await startDay();

  phone.network.goOffline();
  await phone.restart();

  expect(statusOf(phone)).toBe('signedIn');
});

describe('signing out', () => {
  test('is refused while the outbox has unsent items', async () => {
    const { phone } = await startDay({ tasks: [aTask({ id: 'visit' })] });
    phone.network.goOffline();
    await markDone(phone.store, 'visit');

    expect(await phone.auth.signOut()).toEqual({ ok: false, unsent: 1 });
  });

  test('works offline, and lasts through a restart', async () => {
    const { phone } = await startDay();
    phone.network.goOffline();

    await phone.auth.signOut();
    await phone.restart();

    expect(statusOf(phone)).toBe('signedOut');
  });
});

describe('a 401 with a full outbox', () => {
  async function loseSessionWithWorkUnsent() {
    const day = await startDay({ tasks: [aTask({ id: 'first' }), aTask({ id: 'second' })] });
    const { store, sync, network } = day.phone;
    network.goOffline();
    await markDone(store, 'first');
    await markDone(store, 'second');

    await day.company.endSessions();
    network.goOnline();
    await sync.whenIdle();
    return day;
  }

  test('returns the rep to sign-in', async () => {
    const { phone, company } = await loseSessionWithWorkUnsent();

    expect(phone.auth.state.get()).toMatchObject({
      status: 'signedOut',
      notice: expect.stringContaining('Your session has ended'),
      lastLogin: { username: company.rep.username },
    });
  });

  test('loses nothing: the work is sent when the rep signs in again', async () => {
    const { phone, company, office } = await loseSessionWithWorkUnsent();

    await phone.signIn(company.rep);

    expect((await office.readFeed()).map((item) => item.entityId)).toEqual(['first', 'second']);
  });

  test('lets another rep on that phone neither see nor send the work', async () => {
    const { phone, company, office } = await loseSessionWithWorkUnsent();

    await phone.signIn(await company.addRep({ id: 'colleague' }));

    expect(await readTask(phone.db, 'first')).toBeNull();
    expect(await readOutbox(phone.db)).toEqual([]);
    expect(await office.readFeed()).toEqual([]);
  });
});
