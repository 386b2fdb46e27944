import type { Database } from 'better-sqlite3';

import type { SqlValue } from '@/devices/types';

/** Like the phone's driver, it prepares the statement anew each time. */
export function runStatement(database: Database, sql: string, params: SqlValue[]): unknown[][] {
  const statement = database.prepare<[SqlValue[]], unknown[]>(sql);
  if (statement.reader) return statement.raw().all(params);
  statement.run(params);
  return [];
}
