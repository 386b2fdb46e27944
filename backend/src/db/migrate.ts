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
    await requireUtf8(client);
    // Backends that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('vanround migrations'))`);
    await applyMigrations(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

async function requireUtf8(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`The database must use UTF8, but it uses ${encoding}.`);
}
