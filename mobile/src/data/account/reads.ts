import type { Account } from '@vanround/domain';

import type { Db } from '@/db/database';

import { installation } from './tables';

export async function readInstallation(db: Db) {
  const [row] = await db.select().from(installation);
  return row ?? null;
}

export async function readAccount(db: Db): Promise<Account> {
  const row = await readInstallation(db);
  if (!row?.account) throw new Error('Sign in to download your account');
  return row.account;
}
