import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from '@/devices/types';
import { takingTurns } from '@/utils/takingTurns';

import { migrate } from './migrate';
import { throwStorageError } from './throwStorageError';

/** A handle to query with: the database's own, or a transaction's. */
export interface Db extends Omit<SqliteRemoteDatabase, 'transaction' | 'batch'> {
  /** Runs reads that must agree with each other, with no write in between. */
  together<Result>(reads: (tx: Db) => Promise<Result>): Promise<Result>;
}

export interface Database {
  db: Db;
  /** `work` must use the handle that it is given: the outer one would wait for it for ever. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

// With `synchronous` below FULL a flat battery could undo a commit whose item the office already
// has, and its number would be used again.
const SETTINGS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON';

function createHandle(runStatement: RemoteCallback, together: Db['together']): Db {
  return Object.assign(drizzle(runStatement), { together });
}

/**
 * Migrates the database and shares its one connection. A statement, or a whole transaction, takes
 * one turn, so nothing ever runs inside someone else's transaction.
 */
export async function prepareDatabase(connection: SqliteConnection): Promise<Database> {
  const takeTurn = takingTurns();

  const runStatement: RemoteCallback = async (sql, params, method) => {
    if (method === 'get') throw new Error('Take the first row of a select instead of get()');
    return { rows: await connection.query(sql, params).catch(throwStorageError) };
  };

  async function atomically<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      await connection.exec('BEGIN IMMEDIATE').catch(throwStorageError);
      const result = await work();
      await connection.exec('COMMIT').catch(throwStorageError);
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and refuses to do so twice.
      await Promise.allSettled([connection.exec('ROLLBACK')]);
      throw error;
    }
  }

  await connection.exec(SETTINGS).catch(throwStorageError);
  await atomically(() => migrate(connection).catch(throwStorageError));

  const tx: Db = createHandle(runStatement, (reads) => reads(tx));
  return {
    db: createHandle(
      (...statement) => takeTurn(() => runStatement(...statement)),
      (reads) => takeTurn(() => reads(tx)),
    ),
    transaction: (work) => takeTurn(() => atomically(() => work(tx))),
  };
}
