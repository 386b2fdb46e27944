import { applyMovements, toAmount, type Decimal } from '@vanround/domain';

import type { Db } from '@/db/database';

import { readMovements } from '../figures/movements';
import { installation, type StoredAccount } from './tables';

export async function readInstallation(db: Db) {
  const [row] = await db.select().from(installation);
  return row ?? null;
}

export async function readAccount(db: Db): Promise<StoredAccount> {
  const row = await readInstallation(db);
  if (!row?.account) throw new Error('Sign in to download your account');
  return row.account;
}

export function readCashOnHand(db: Db): Promise<Decimal> {
  return db.together(async (tx) => {
    const row = await readInstallation(tx);
    const moved = row?.account ? await readMovements(tx, 'cash', [row.account.user.id]) : [];
    return toAmount(applyMovements(row?.cashOnHand ?? '0', moved));
  });
}
