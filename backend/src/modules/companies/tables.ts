import type { CompanySettings, PinHash } from '@vanround/domain';
import { sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { exact, instant } from '../../db/columns';

export const companies = pgTable('companies', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  code: text().notNull(),
  /** The code as it is compared at sign-in. */
  signInCode: text().notNull().unique(),
  erpKeyHash: text().notNull().unique(),
  /** The stamp of the company's last write. */
  clock: instant()
    .notNull()
    .default(sql`now()`),
  name: text().notNull(),
  address: text().notNull().default(''),
  taxId: text(),
  bankAccount: text(),
  currency: text().notNull(),
  locale: text().notNull().default('en-GB'),
  timeZone: text().notNull(),
  defaultPriceMode: text().$type<CompanySettings['defaultPriceMode']>().notNull().default('net'),
  marginType: text().$type<CompanySettings['marginType']>().notNull().default('normal'),
  minMarginPct: exact().notNull().default('0'),
  adminPinHash: jsonb().$type<PinHash>(),
  notDoneReasons: jsonb().$type<string[]>().notNull(),
});

export function companyIdColumn() {
  return integer()
    .notNull()
    .references(() => companies.id);
}
