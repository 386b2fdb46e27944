import {
  boolean,
  index,
  integer,
  primaryKey,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type PgTable,
} from 'drizzle-orm/pg-core';

import { bytewiseText, instant } from '../../db/columns';

export type ColumnOf<Data> = AnyPgColumn<{ data: Data; notNull: true }>;

/**
 * What every table that is pushed or pulled starts with. Columns are named like the API's fields,
 * so that PostgreSQL can read a whole batch straight from its JSON.
 */
export function syncedColumns() {
  return {
    // No foreign key: every write holds its company's row, and checking each row slows an import.
    companyId: integer().notNull(),
    id: bytewiseText().notNull(),
    /** The company's clock when the row last changed. */
    stamp: instant().notNull(),
    /** A deleted row stays, so that phones hear of it and work done offline can still name it. */
    deleted: boolean().notNull().default(false),
  };
}

export type SyncedTable = PgTable & {
  companyId: ColumnOf<number>;
  id: ColumnOf<string>;
  stamp: ColumnOf<string>;
  deleted: ColumnOf<boolean>;
};

type KeyColumns = Record<'companyId' | 'id' | 'stamp', ExtraConfigColumn>;

export function syncedKey(table: KeyColumns) {
  return primaryKey({ columns: [table.companyId, table.id] });
}

/** For a table that is paged through company-wide. */
export function syncedKeys(table: KeyColumns) {
  return [syncedKey(table), index().on(table.companyId, table.stamp, table.id)];
}
