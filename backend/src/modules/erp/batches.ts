import type { DataChanged } from '@vanround/domain';
import { z } from 'zod';

import { distinct, idsOf } from '../../lists';
import { invalid, type Problem } from '../../refusals';
import type { Company, Scope, Write } from '../companies/company';
import { announceChange } from '../live/notices';
import type { SyncedTable } from '../sync/columns';
import { deleteRows, saveRows, withIds, type RowChange } from '../sync/rows';

export interface Batch<Item> {
  items: Item[];
  deleted: string[];
}

export const pushCountsSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  deleted: z.int(),
});
export type PushCounts = z.infer<typeof pushCountsSchema>;

type PushedItem = { id: string } & Record<string, unknown>;

interface Reference {
  field: string;
  table: SyncedTable;
  noun: string;
}

/** A data set as the ERP pushes it. */
export interface PushedSet<Item extends PushedItem = PushedItem> {
  itemSchema: z.ZodType<Item>;
  /** Fields that must name a row which the company has, or once had. */
  references?: Reference[];
  store(company: Company, batch: Batch<Item>): Promise<PushCounts>;
}

/** Stores the whole batch, or refuses it and changes nothing. */
export async function pushBatch(
  company: Company,
  set: PushedSet,
  batch: Batch<PushedItem>,
): Promise<PushCounts> {
  const unknownIds = await Promise.all(
    (set.references ?? []).map((reference) => findUnknownIds(company, batch.items, reference)),
  );
  const problems = [...findRepeatedIds(batch), ...unknownIds.flat()];
  if (problems.length > 0) throw invalid(problems);
  return set.store(company, batch);
}

export function itemProblem(index: number, field: string, message: string): Problem {
  return { path: ['items', index, field], message };
}

function findRepeatedIds({ items, deleted }: Batch<PushedItem>): Problem[] {
  const seen = new Set(deleted);
  const problems = [];
  for (const [index, { id }] of items.entries()) {
    if (seen.has(id)) problems.push(itemProblem(index, 'id', `"${id}" appears twice`));
    seen.add(id);
  }
  return problems;
}

async function findUnknownIds(
  scope: Scope,
  items: PushedItem[],
  { field, table, noun }: Reference,
): Promise<Problem[]> {
  const ids = items.map((item) => (typeof item[field] === 'string' ? item[field] : null));
  const rows = await scope.db
    .select({ id: table.id })
    .from(table)
    .where(withIds(scope, table, distinct(ids)));
  const known = new Set(idsOf(rows));
  return ids.flatMap((id, index) =>
    id === null || known.has(id) ? [] : itemProblem(index, field, `There is no ${noun} "${id}"`),
  );
}

/** Writes a batch to its table and, if that changed anything, tells phones to pull `set`. */
export async function storeBatch<Table extends SyncedTable>(
  write: Write,
  table: Table,
  batch: Batch<RowChange<Table>>,
  set: DataChanged['set'],
): Promise<PushCounts> {
  const { added, changed } = await saveRows(write, table, batch.items);
  const deleted = await deleteRows(write, table, batch.deleted);
  if (added + changed + deleted > 0) await announceChange(write, [set]);
  return { added, changed, unchanged: batch.items.length - added - changed, deleted };
}
