import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from './types';

const STATEMENTS_KEPT = 100;

/** Expects one call at a time, as a prepared statement can't be run twice at once. */
export async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(name);
  // Preparing and finalising are two trips to native code. The least recently used comes first.
  const kept = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    kept.set(sql, statement);
    for (const [oldestSql, oldest] of kept) {
      if (kept.size <= STATEMENTS_KEPT) return;
      kept.delete(oldestSql);
      await oldest.finalizeAsync();
    }
  }

  async function query(sql: string, params: SqlValue[]) {
    const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
    kept.delete(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      const rows = await result.getAllAsync();
      await keep(sql, statement);
      return rows;
    } catch (error) {
      // Finalising a failed statement throws too, and would hide its error.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    query,
  };
}
