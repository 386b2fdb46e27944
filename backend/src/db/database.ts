import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { createTurns, type InTurn } from './turns';

/** The pool, or one transaction. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  url: string;
  db: Db;
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  inTurn: InTurn;
  close(): Promise<void>;
}

interface DatabaseOptions {
  poolSize?: number;
  onConnectionLost?: (error: Error) => void;
}

export function connectionSettings(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that vanishes in mid-write must not hold its company's turn for ever.
    idle_in_transaction_session_timeout: 300_000,
  };
}

export function openDatabase(url: string, options: DatabaseOptions = {}): Database {
  const { poolSize = 10, onConnectionLost = (error) => console.error(error.message) } = options;
  const pool = new pg.Pool({ ...connectionSettings(url), max: poolSize });

  // An error event that nobody hears ends the process, and the pool hears only idle connections.
  pool.on('error', (error) => {
    if (!pool.ending) onConnectionLost(error);
  });
  pool.on('acquire', (client) => client.on('error', onConnectionLost));
  pool.on('release', (_error, client) => client.off('error', onConnectionLost));

  return {
    url,
    db: drizzle(pool),
    // Drizzle's own checkout never returns a connection on which BEGIN failed.
    async transaction(work) {
      const client = await pool.connect();
      try {
        return await drizzle(client).transaction(work);
      } finally {
        client.release();
      }
    },
    inTurn: createTurns(),
    close: () => pool.end(),
  };
}
