import Sqlite from 'better-sqlite3';

import type { KeyValueStore, SqliteConnection } from '@/devices/types';

import type { AppProcess } from './appProcess';
import { runStatement } from './runStatement';

export type TestStorage = ReturnType<typeof testStorage>;

/** What a phone keeps from one run of the app to the next. */
export function testStorage() {
  const databases = new Map<string, Sqlite.Database>();
  const secrets = new Map<string, string>();
  const preferences = new Map<string, string>();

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
    devicesFor: (app: AppProcess) => ({
      openDatabase: (name: string) => app.call(() => connect(app, databaseNamed(name))),
      secureStore: keyValueStore(app, secrets),
      preferences: keyValueStore(app, preferences),
    }),
  };
}

function connect(app: AppProcess, database: Sqlite.Database): SqliteConnection {
  const close = app.own(() => {
    if (database.inTransaction) database.exec('ROLLBACK');
  });

  return {
    exec: (script) => app.call(() => void database.exec(script)),
    query: (sql, params) => app.call(() => runStatement(database, sql, params)),
    close: () => app.call(close),
  };
}

function keyValueStore(app: AppProcess, values: Map<string, string>): KeyValueStore {
  return {
    get: (key) => app.call(() => values.get(key) ?? null),
    set: (key, value) => app.call(() => void values.set(key, value)),
    remove: (key) => app.call(() => void values.delete(key)),
  };
}
