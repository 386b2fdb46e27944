import { sql, type InferInsertModel, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './database';

/** Like `inArray`, but the list is one parameter, so it may be of any length. */
export function isAnyOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** For a statement that always returns one row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('A statement that must return a row returned none.');
  return row;
}

/** For a statement that every request runs. Building it takes longer than running it. */
export function preparedOnce<Query>(prepare: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}

/** Inserts any number of rows as one parameter. A field that is left out becomes null. */
export async function insertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: InferInsertModel<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(sql`
    insert into ${table}
    select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`);
}
