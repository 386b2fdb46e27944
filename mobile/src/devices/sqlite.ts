import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from './types';

export async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(name);

  async function query(sql: string, params: SqlValue[]) {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      return await result.getAllAsync();
    } finally {
      // Finalising throws only after a failed statement, and would hide that statement's error.
      await Promise.allSettled([statement.finalizeAsync()]);
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    query,
    close: () => database.closeAsync(),
  };
}
