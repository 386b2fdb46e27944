import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

// Each statement and each parameter crosses into native code, so a list travels as one JSON text.

/** Like drizzle's `inArray`, for a list of any length. */
export function isOneOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts or updates any number of rows in one statement. The rows must all have the same fields.
 * A column that they leave out keeps its stored value, and so does a row that fails `updateIf`.
 */
export async function upsertRows<Table extends SQLiteTable>(
  tx: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  updateIf: SQL = sql`true`,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;

  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field in firstRow);
  // `->>` stores a boolean as 1 or 0, and a list or an object as its JSON, as drizzle would.
  const tuples = rows.map((row: Record<string, unknown>) => columns.map(([field]) => row[field]));

  const names = columns.map(([, column]) => `"${column.name}"`);
  const values = names.map((_, index) => `tuple ->> ${index}`);
  const updates = names.map((name) => `${name} = excluded.${name}`);

  // As JSONB, a row is parsed once rather than once for each column.
  // Without `where true`, SQLite reads `on conflict` as the start of a join condition.
  await tx.run(sql`
    with tuples as materialized (select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}))
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from tuples where true
    on conflict do update set ${sql.raw(updates.join())} where ${updateIf}
  `);
}
