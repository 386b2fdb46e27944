import type { Account } from '@vanround/domain';
import { and, eq, not } from 'drizzle-orm';

import type { Scope } from '../companies/company';
import { readSettings } from '../companies/service';
import type { Rep } from '../sessions/service';
import { warehouses } from '../warehouses/tables';

export async function readAccount({ user, company }: Rep): Promise<Account> {
  return { user, company: await readSettings(company), warehouses: await readWarehouses(company) };
}

function readWarehouses({ db, companyId }: Scope) {
  return db
    .select({ id: warehouses.id, name: warehouses.name })
    .from(warehouses)
    .where(and(eq(warehouses.companyId, companyId), not(warehouses.deleted)))
    .orderBy(warehouses.name, warehouses.id);
}
