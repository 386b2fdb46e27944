import type { Account } from '@vanround/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A single row. The server's part of it is empty until the first sign-in has finished. */
export const installation = sqliteTable('installation', {
  deviceId: text().primaryKey(),
  seriesCode: text(),
  account: text({ mode: 'json' }).$type<Account>(),
  lastSyncAt: text(),
});
