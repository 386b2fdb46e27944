import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { MAX_ATTEMPTS } from '../modules/sessions/attempts';
import { sessions, signInAttempts } from '../modules/sessions/tables';
import { sha256 } from '../secrets';
import { startBackend } from './support/backend';
import { aUser, PASSWORD, times } from './support/builders';

const { addCompany, db } = await startBackend();

describe('signing in', () => {
  test('returns a token, the user and their warehouse', async () => {
    const { trySignIn, code } = await addCompany();
    expect((await trySignIn()).body).toEqual({
      token: expect.any(String),
      warehouseId: 'van-anna',
      user: { ...aUser('anna'), name: 'anna', companyCode: code, departmentId: null },
    });
  });

  test('ignores case and outer spaces in the code and the username', async () => {
    const { trySignIn, code } = await addCompany();
    const reply = await trySignIn({ companyCode: ` ${code.toUpperCase()}`, username: 'ANNA ' });
    expect(reply.status).toBe(200);
  });

  test.each(['companyCode', 'username', 'password'])(
    'a wrong %s is "Invalid credentials"',
    async (field) => {
      const { trySignIn } = await addCompany();
      expect(await trySignIn({ [field]: 'wrong' })).toEqual({
        status: 401,
        body: { code: 'invalid_credentials', reason: 'Invalid credentials' },
      });
    },
  );

  test('the database holds no password, token or ERP key', async () => {
    const { office, signIn } = await addCompany();
    const phone = await signIn();

    const { rows } = await db.execute(sql`
      select users::text from users
      union select sessions::text from sessions
      union select companies::text from companies`);

    expect(JSON.stringify(rows)).toContain('$argon2id$');
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(`${PASSWORD}|${phone.token}|${office.token}`),
    );
  });
});

describe('the limit on attempts', () => {
  async function companyWithAnnaLockedOut() {
    const company = await addCompany();
    await Promise.all(times(MAX_ATTEMPTS, () => company.trySignIn({ password: 'guess' })));
    return company;
  }

  test('holds even for the right password', async () => {
    const { trySignIn } = await companyWithAnnaLockedOut();
    expect(await trySignIn()).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });
  });

  test('leaves a colleague at the same address free to sign in', async () => {
    const { trySignIn } = await companyWithAnnaLockedOut();
    expect((await trySignIn({ username: 'ben' })).status).toBe(200);
  });

  test('ends when its time is up', async () => {
    const { trySignIn } = await companyWithAnnaLockedOut();
    await db.update(signInAttempts).set({ expiresAt: sql`now() - interval '1 second'` });
    expect((await trySignIn()).status).toBe(200);
  });

  test('starts afresh after a right password', async () => {
    const { trySignIn } = await addCompany();
    await Promise.all(times(MAX_ATTEMPTS - 1, () => trySignIn({ password: 'guess' })));
    await trySignIn();
    expect((await trySignIn()).status).toBe(200);
  });
});

describe('a session', () => {
  const isOf = (phone) => eq(sessions.tokenHash, sha256(phone.token));
  const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
  const statusOf = async (phone) => (await phone.get('/account')).status;

  test("ends on signing out, and the rep's other phone stays signed in", async () => {
    const { signIn } = await addCompany();
    const [phone, otherPhone] = [await signIn(), await signIn()];
    await phone.post('/auth/logout');
    expect([await statusOf(phone), await statusOf(otherPhone)]).toEqual([401, 200]);
  });

  test('expires', async () => {
    const phone = await (await addCompany()).signIn();
    await db
      .update(sessions)
      .set({ expiresAt: inDays(-1) })
      .where(isOf(phone));
    expect(await statusOf(phone)).toBe(401);
  });

  test('is renewed by use', async () => {
    const phone = await (await addCompany()).signIn();
    await db
      .update(sessions)
      .set({ expiresAt: inDays(1) })
      .where(isOf(phone));

    await phone.get('/account');

    const [session] = await db.select().from(sessions).where(isOf(phone));
    expect(session.expiresAt > inDays(29)).toBe(true);
  });

  test('ends when the office changes the password', async () => {
    const { office, signIn } = await addCompany();
    const phone = await signIn();
    await office.push('users', aUser('anna', { password: 'another password' }));
    expect(await statusOf(phone)).toBe(401);
  });

  test('goes on when the office pushes the same password again', async () => {
    const { office, signIn } = await addCompany();
    const phone = await signIn();
    await office.push('users', aUser('anna', { password: PASSWORD }));
    expect(await statusOf(phone)).toBe(200);
  });

  test('stays ended when a deleted user is brought back', async () => {
    const { office, signIn } = await addCompany();
    const phone = await signIn();
    await office.delete('users', 'anna');
    await office.push('users', aUser('anna'));
    expect(await statusOf(phone)).toBe(401);
  });
});
