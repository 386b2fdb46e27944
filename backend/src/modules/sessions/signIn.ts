import { hash, verify } from '@node-rs/argon2';
import type { Credentials, LoginReply } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { Refusal } from '../../refusals';
import { companies } from '../companies/tables';
import { users } from '../users/tables';
import { countAttempt, forgetAttempts } from './attempts';
import { maySignIn, startSession, userFields } from './service';
import { toSignInName } from './signInName';

export async function signIn(db: Db, credentials: Credentials): Promise<LoginReply> {
  const code = toSignInName(credentials.companyCode);
  const name = toSignInName(credentials.username);
  const account = JSON.stringify([code, name]);
  await countAttempt(db, account);

  const [found] = await db
    .select({ user: userFields, companyId: companies.id, passwordHash: users.passwordHash })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(companies.signInCode, code), eq(users.signInName, name), maySignIn));
  const isRightPassword = await checkPassword(credentials.password, found?.passwordHash);
  if (!found || !isRightPassword)
    throw new Refusal(401, 'invalid_credentials', 'Invalid credentials');

  await forgetAttempts(db, account);
  const { user, companyId } = found;
  const token = await startSession({ db, companyId }, user.id);
  return { token, user, warehouseId: user.warehouseId };
}

/** Takes as long for an unknown account as for a known one, so the time gives no name away. */
async function checkPassword(password: string, passwordHash: string | null | undefined) {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
