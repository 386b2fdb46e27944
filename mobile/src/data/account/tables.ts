import type { Account } from '@vanround/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type StoredAccount = Pick<Account, 'user' | 'company' | 'warehouses'>;

/** A single row. The server's part of it is empty until the first sign-in has finished. */
export const installation = sqliteTable('installation', {
  deviceId: text().primaryKey(),
  seriesCode: text(),
  account: text({ mode: 'json' }).$type<StoredAccount>(),
  /** The server's figure. `readCashOnHand` adds this phone's movements to it. */
  cashOnHand: text(),
  stockRefreshedAt: text(),
  lastSyncAt: text(),
});
