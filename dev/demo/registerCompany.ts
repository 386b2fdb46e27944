import { createCompany, openDatabase } from '@vanround/backend';
import { companies } from '@vanround/backend/src/modules/companies/tables';
import { sha256 } from '@vanround/backend/src/secrets';
import type { CompanySettings } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import { demoErpKey } from './logins';

/** Adds the company if it is missing. Its ERP key is a known one, so that anyone can play office. */
export async function registerCompany(
  databaseUrl: string,
  code: string,
  { name, currency, timeZone }: Pick<CompanySettings, 'name' | 'currency' | 'timeZone'>,
): Promise<void> {
  const { db, close } = openDatabase(databaseUrl, { poolSize: 1 });
  const isThisCompany = eq(companies.code, code);
  try {
    const exists = (await db.$count(companies, isThisCompany)) > 0;
    if (!exists) await createCompany(db, { code, name, currency, timeZone });
    const erpKeyHash = sha256(demoErpKey(code));
    await db.update(companies).set({ erpKeyHash }).where(isThisCompany);
  } finally {
    await close();
  }
}
