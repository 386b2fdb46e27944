import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';

export class PostgresUnavailable extends Error {}

/** The address of a database on DATABASE_URL's server, or else on this machine's. */
function localDatabaseUrl(name: string): string {
  // Unlike psql, pg doesn't fall back on the system's user name.
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1`);
  url.pathname = name;
  return url.href;
}

/** The database that the demo is kept in, created on first use. */
export async function openDevDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL ?? localDatabaseUrl('vanround_dev');
  try {
    await execute(url, 'SELECT 1');
  } catch (error) {
    if (!isUnknownDatabase(error)) throw error;
    await createDatabase(decodeURIComponent(new URL(url).pathname.slice(1)));
  }
  return url;
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database with a name of its own, so that several runs can share a server. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `vanround_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(name);
  return {
    url: localDatabaseUrl(name),
    drop: () => execute(localDatabaseUrl('postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

function createDatabase(name: string): Promise<void> {
  const statement = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
  return execute(localDatabaseUrl('postgres'), statement);
}

async function execute(databaseUrl: string, statement: string): Promise<void> {
  const client = await connect(databaseUrl);
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function connect(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    if (isUnknownDatabase(error)) throw error;
    const cause = error instanceof Error && error.message ? error.message : 'no answer';
    throw new PostgresUnavailable(
      `Can't connect to PostgreSQL at ${client.host}:${client.port} (${cause}): start it, or set DATABASE_URL to postgres://user:password@host:port/database.`,
    );
  }
}

function isUnknownDatabase(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE;
}
