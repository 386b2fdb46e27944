import {
  boolean,
  index,
  primaryKey,
  text,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type PgTable,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { companyIdColumn } from '../companies/tables';

export type ColumnOf<Data> = AnyPgColumn<{ data: Data; notNull: true }>;

/**
 * What every table that is pushed or pulled starts with. Columns are named like the API's fields,
 * so that PostgreSQL can read a whole batch straight from its JSON.
 */
export function syncedColumns() {
  return {
    companyId: companyIdColumn(),
    id: text().notNull(),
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
