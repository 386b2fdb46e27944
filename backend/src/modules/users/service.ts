import type { ErpUser } from '@vanround/domain';
import { and, eq, not } from 'drizzle-orm';

import { conflict, notFound } from '../../refusals';
import type { Company, Scope } from '../companies/company';
import { pushItem } from '../erp/pushItem';
import { endSessionsOf } from '../sessions/service';
import { toSignInName } from '../sessions/signInName';
import { withIds } from '../sync/rows';
import { users } from './tables';

export function listUsers({ db, companyId }: Scope) {
  const { id, username, name, warehouseId, departmentId, disabled } = users;
  return db
    .select({ id, username, name, warehouseId, departmentId, disabled })
    .from(users)
    .where(and(eq(users.companyId, companyId), not(users.deleted)))
    .orderBy(users.signInName);
}

export async function findUserId(scope: Scope, username: string): Promise<string> {
  const wanted = toSignInName(username);
  const user = (await listUsers(scope)).find((listed) => toSignInName(listed.username) === wanted);
  if (!user) throw notFound(`The company has no user called "${username}".`);
  return user.id;
}

/** Unlike a push, it never changes a user who is already there. */
export async function addUser(company: Company, user: ErpUser): Promise<void> {
  if ((await listUsers(company)).some(({ id }) => id === user.id)) {
    throw conflict(`The company already has a user with the id "${user.id}".`);
  }
  await pushItem(company, 'users', user);
}

export async function resetPassword(company: Company, id: string, password: string): Promise<void> {
  await pushItem(company, 'users', { id, password });
  // A push leaves sessions alone when the password is the same as before.
  await endSessionsOf(company, [id]);
}

export function setDisabled(company: Company, id: string, disabled: boolean): Promise<void> {
  return company.write(async (write) => {
    await write.db
      .update(users)
      .set({ disabled })
      .where(withIds(write, users, [id]));
    if (disabled) await endSessionsOf(write, [id]);
  });
}
