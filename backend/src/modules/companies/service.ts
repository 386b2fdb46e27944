import {
  companySettingsSchema,
  DEFAULT_NOT_DONE_REASONS,
  requiredTextField,
  type CompanySettings,
  type ErpSettings,
  type PinHash,
} from '@vanround/domain';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { Database, Db } from '../../db/database';
import { onlyRow } from '../../db/sql';
import { conflict, notFound, parseOrRefuse } from '../../refusals';
import { newSecret, sha256 } from '../../secrets';
import { toSignInName } from '../sessions/signInName';
import { hashPin } from './adminPin';
import { openCompany, type Company, type Scope } from './company';
import { companies } from './tables';

const newCompanySchema = companySettingsSchema
  .pick({ name: true, currency: true, timeZone: true, locale: true })
  .partial({ locale: true })
  .extend({ code: requiredTextField(100).trim() });
export type NewCompany = z.input<typeof newCompanySchema>;

/** Returns the company's ERP key. Only its hash is kept. */
export async function createCompany(db: Db, input: NewCompany): Promise<string> {
  const company = parseOrRefuse(newCompanySchema, input);
  const erpKey = newSecret();
  const { rowCount } = await db
    .insert(companies)
    .values({
      ...company,
      signInCode: toSignInName(company.code),
      erpKeyHash: sha256(erpKey),
      notDoneReasons: DEFAULT_NOT_DONE_REASONS,
    })
    .onConflictDoNothing();
  if (rowCount === 0) throw conflict(`There is already a company with the code "${company.code}".`);
  return erpKey;
}

/** Returns the new key. */
export async function replaceErpKey({ db, companyId }: Scope): Promise<string> {
  const erpKey = newSecret();
  await db
    .update(companies)
    .set({ erpKeyHash: sha256(erpKey) })
    .where(eq(companies.id, companyId));
  return erpKey;
}

export async function findCompanyByErpKey(
  database: Database,
  erpKey: string,
): Promise<Company | undefined> {
  const [found] = await database.db
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.erpKeyHash, sha256(erpKey)));
  return found && openCompany(database, found.id);
}

export async function findCompanyByCode(database: Database, code: string): Promise<Company> {
  const [found] = await database.db
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.signInCode, toSignInName(code)));
  if (!found) throw notFound(`There is no company with the code "${code}".`);
  return openCompany(database, found.id);
}

export async function readSettings({ db, companyId }: Scope): Promise<CompanySettings> {
  const rows = await db
    .select({
      name: companies.name,
      address: companies.address,
      taxId: companies.taxId,
      bankAccount: companies.bankAccount,
      currency: companies.currency,
      locale: companies.locale,
      timeZone: companies.timeZone,
      defaultPriceMode: companies.defaultPriceMode,
      marginType: companies.marginType,
      minMarginPct: companies.minMarginPct,
      notDoneReasons: companies.notDoneReasons,
    })
    .from(companies)
    .where(eq(companies.id, companyId));
  return onlyRow(rows);
}

export async function readAdminPinHash({ db, companyId }: Scope): Promise<PinHash | null> {
  const rows = await db
    .select({ adminPinHash: companies.adminPinHash })
    .from(companies)
    .where(eq(companies.id, companyId));
  return onlyRow(rows).adminPinHash;
}

export async function changeSettings(
  company: Company,
  { adminPin, ...changes }: ErpSettings,
): Promise<CompanySettings> {
  const adminPinHash = adminPin
    ? await hashPin(adminPin, await readAdminPinHash(company))
    : undefined;

  return company.write(async (write) => {
    const settings = { ...(await readSettings(write)), ...changes };
    await write.db
      .update(companies)
      .set({ ...settings, adminPinHash })
      .where(eq(companies.id, write.companyId));
    write.announce('account');
    return settings;
  });
}
