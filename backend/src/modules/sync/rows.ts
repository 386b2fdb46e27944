import { groupBy } from '@vanround/domain';
import { and, eq, not, sql, type InferSelectModel, type SQL } from 'drizzle-orm';

import { isAnyOf, onlyRow } from '../../db/sql';
import type { Scope, Write } from '../companies/company';
import type { SyncedTable } from './columns';

const MANY_ROWS = 4000;

export type RowChange<Table extends SyncedTable> = Partial<InferSelectModel<Table>> & {
  id: string;
};

export type SavedIds = { added: string[]; changed: string[] };

export function withIds({ companyId }: Scope, table: SyncedTable, ids: readonly string[]): SQL {
  return sql`${eq(table.companyId, companyId)} and ${isAnyOf(table.id, ids)}`;
}

/** Those of the ids that the company has, or once had, in any of the tables. */
export async function readKnownIds(
  scope: Scope,
  tables: SyncedTable[],
  ids: string[],
): Promise<Set<string>> {
  const known = new Set<string>();
  for (const table of tables) {
    const rows = await scope.db
      .select({ id: table.id })
      .from(table)
      .where(withIds(scope, table, ids));
    for (const { id } of rows) known.add(id);
  }
  return known;
}

/**
 * Adds, changes or restores rows. A field that is left out keeps its stored value, or its default
 * on a new row. A row that would stay the same keeps its stamp, so phones don't pull it again,
 * unless `restamp` is set.
 */
export async function saveRows<Table extends SyncedTable>(
  write: Write,
  table: Table,
  rows: RowChange<Table>[],
  { restamp = false } = {},
): Promise<SavedIds> {
  const saved: SavedIds = { added: [], changed: [] };
  // Rows that carry the same fields are written in one statement. Most batches make one group.
  for (const [fields, group] of groupBy(rows, fieldsOf)) {
    const { added, changed } = await upsert(write, table, fields.split(','), group, restamp);
    saved.added = saved.added.concat(added);
    saved.changed = saved.changed.concat(changed);
  }
  // Phones pull at once, before autovacuum has told the planner that the table has grown.
  if (saved.added.length > MANY_ROWS) await write.db.execute(sql`analyze (skip_locked) ${table}`);
  return saved;
}

function fieldsOf(row: Record<string, unknown>): string {
  return Object.keys(row)
    .filter((field) => row[field] !== undefined)
    .join(',');
}

async function upsert(
  write: Write,
  table: SyncedTable,
  fields: string[],
  rows: object[],
  restamp: boolean,
) {
  const columns = sql.join(
    fields.map((field) => sql.identifier(field)),
    sql`, `,
  );
  const columnsOf = (source: SQL) =>
    sql.join(
      fields.map((field) => sql`${source}.${sql.identifier(field)}`),
      sql`, `,
    );

  // xmax is 0 on a row that was inserted rather than updated.
  const result = await write.db.execute<SavedIds>(sql`
    with saved as (
      insert into ${table} as stored ("companyId", stamp, ${columns})
      select ${write.companyId}, ${write.stamp}, ${columns}
      from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
      on conflict ("companyId", id) do update
      set (stamp, deleted, ${columns}) = (excluded.stamp, false, ${columnsOf(sql`excluded`)})
      where ${restamp} or stored.deleted
        or (${columnsOf(sql`stored`)}) is distinct from (${columnsOf(sql`excluded`)})
      returning id, xmax = 0 as "isNew"
    )
    select coalesce(json_agg(id) filter (where "isNew"), '[]') as added,
           coalesce(json_agg(id) filter (where not "isNew"), '[]') as changed
    from saved`);
  return onlyRow(result.rows);
}

/** Returns how many of the rows were there to delete. */
export async function deleteRows(write: Write, table: SyncedTable, ids: string[]): Promise<number> {
  if (ids.length === 0) return 0;
  const { rowCount } = await write.db
    .update(table)
    .set({ deleted: true, stamp: write.stamp })
    .where(and(withIds(write, table, ids), not(table.deleted)));
  return rowCount ?? 0;
}
