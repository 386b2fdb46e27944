import type { SqliteConnection } from '@/devices/types';

import migrations from './migrations/bundle.json';

/** Runs the migrations that this database hasn't had. `user_version` counts those it has. */
export async function migrate(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const pending = migrations.slice(Number(row?.[0]));
  if (pending.length === 0) return;

  for (const script of pending) await connection.exec(script);
  await connection.exec(`PRAGMA user_version = ${migrations.length}`);
}
