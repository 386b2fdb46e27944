import Sqlite from 'better-sqlite3';

import type { KeyValueStore, SqliteConnection } from '@/devices/types';

import type { AppProcess } from './appProcess';
import { runStatement } from './runStatement';

/** Sees each statement before it runs, and can fail it by throwing. */
type StatementWatcher = (sql: string) => void;

/** What a phone keeps from one run of the app to the next. */
export function testStorage() {
  const databases = new Map<string, Sqlite.Database>();
  const secrets = new Map<string, string>();
  const preferences = new Map<string, string>();

  let beforeStatement: StatementWatcher | null = null;

  function databaseNamed(name: string): Sqlite.Database {
    const database = databases.get(name) ?? new Sqlite(':memory:');
    databases.set(name, database);
    return database;
  }

  /** Like an iPhone's backup, it holds the databases and leaves out the preferences. */
  function backUp() {
    const copies = [...databases].map(([name, database]) => ({
      name,
      bytes: database.serialize(),
    }));
    return {
      restore() {
        for (const { name, bytes } of copies) databases.set(name, new Sqlite(bytes));
        preferences.clear();
      },
    };
  }

  return {
    databases,
    secrets,
    backUp,
    /** Null stops watching. */
    watchStatements(watcher: StatementWatcher | null) {
      beforeStatement = watcher;
    },
    devicesFor: (app: AppProcess) => ({
      openDatabase: (name: string) =>
        app.call(() => connect(app, databaseNamed(name), (sql) => beforeStatement?.(sql))),
      secureStore: keyValueStore(app, secrets),
      preferences: keyValueStore(app, preferences),
    }),
  };
}

function connect(
  app: AppProcess,
  database: Sqlite.Database,
  watcher: StatementWatcher,
): SqliteConnection {
  app.own(() => {
    if (database.inTransaction) database.exec('ROLLBACK');
  });

  function run<Result>(sql: string, statement: () => Result) {
    return app.call(() => {
      watcher(sql);
      return statement();
    });
  }

  return {
    exec: (script) => run(script, () => void database.exec(script)),
    query: (sql, params) => run(sql, () => runStatement(database, sql, params)),
  };
}

function keyValueStore(app: AppProcess, values: Map<string, string>): KeyValueStore {
  return {
    get: (key) => app.call(() => values.get(key) ?? null),
    set: (key, value) => app.call(() => void values.set(key, value)),
    remove: (key) => app.call(() => void values.delete(key)),
  };
}
