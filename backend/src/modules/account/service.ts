import { toAmount, type Account } from '@vanround/domain';
import { and, eq, not, sum } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { Scope } from '../companies/company';
import { readAdminPinHash, readSettings } from '../companies/service';
import { appliedThrough } from '../feed/appliedThrough';
import { figures } from '../figures/tables';
import { isFigureOf } from '../figures/values';
import type { Rep } from '../sessions/service';
import { warehouses } from '../warehouses/tables';

export async function readAccount(rep: Rep): Promise<Account> {
  return {
    user: rep.user,
    changedAt: rep.clock,
    company: await readSettings(rep.company),
    warehouses: await readWarehouses(rep.company),
    adminPinHash: await readAdminPinHash(rep.company),
    ...(await readCash(rep)),
  };
}

async function readCash(rep: Rep) {
  // The sum gives a row even to a rep who has never held cash.
  const rows = await rep.company.db
    .select({ value: sum(figures.value), appliedThrough: appliedThrough(rep) })
    .from(figures)
    .where(isFigureOf(rep.company, 'cash', rep.user.id));
  const cash = onlyRow(rows);
  return { cashOnHand: toAmount(cash.value ?? '0'), appliedThrough: cash.appliedThrough };
}

function readWarehouses({ db, companyId }: Scope) {
  return db
    .select({ id: warehouses.id, name: warehouses.name })
    .from(warehouses)
    .where(and(eq(warehouses.companyId, companyId), not(warehouses.deleted)))
    .orderBy(warehouses.name, warehouses.id);
}
