import { fileURLToPath, URL } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { connectionSettings } from './database';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

export async function migrate(databaseUrl: string): Promise<void> {
  const client = new pg.Client(connectionSettings(databaseUrl));
  await client.connect();
  try {
    // Backends that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('vanround migrations'))`);
    await applyMigrations(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
