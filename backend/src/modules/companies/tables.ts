import { sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../../db/sql';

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
  notDoneReasons: jsonb().$type<string[]>().notNull(),
});

export function companyIdColumn() {
  return integer()
    .notNull()
    .references(() => companies.id);
}
