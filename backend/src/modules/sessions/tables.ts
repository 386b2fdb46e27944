import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { companyIdColumn } from '../companies/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    companyId: companyIdColumn(),
    userId: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.companyId, table.userId), index().on(table.expiresAt)],
);

export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    /** A hash, since people now and then type their password as their username. */
    accountHash: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
