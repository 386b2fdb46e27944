import { distinct, type DataChanged } from '@vanround/domain';
import { z } from 'zod';

import { invalid, type Problem } from '../../refusals';
import type { Company, Scope, Write } from '../companies/company';
import { readLastFeedId } from '../feed/reads';
import type { SyncedTable } from '../sync/columns';
import { deleteRows, readKnownIds, saveRows, type RowChange } from '../sync/rows';

export interface Batch<Item> {
  items: Item[];
  deleted: string[];
  includesThrough?: number;
}

export const pushCountsSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  deleted: z.int(),
});
export type PushCounts = z.infer<typeof pushCountsSchema>;

type PushedItem = Record<string, unknown>;

interface Reference<Item> {
  field: string;
  /** For a field that holds more than a plain id. */
  idsIn?(item: Item): string[];
  tables: SyncedTable[];
  noun: string;
}

/** A data set as the ERP pushes it. */
export interface PushedSet<Item extends PushedItem = PushedItem> {
  itemSchema: z.ZodType<Item>;
  /** What tells two items apart, where that is not `id`. */
  keyFields?: [string, ...string[]];
  /** Fields that must name a row which the company has, or once had. */
  references?: Reference<Item>[];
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
  const problems = [
    ...findRepeats(set, batch),
    ...unknownIds.flat(),
    ...(await findFeedIdProblems(company, batch)),
  ];
  if (problems.length > 0) throw invalid(problems);
  return set.store(company, batch);
}

export function itemProblem(index: number, field: string, message: string): Problem {
  return { path: ['items', index, field], message };
}

function findRepeats(
  { keyFields = ['id'] }: PushedSet,
  { items, deleted }: Batch<PushedItem>,
): Problem[] {
  const [field] = keyFields;
  const seen = new Set(deleted);
  const problems = [];
  for (const [index, item] of items.entries()) {
    // No id holds a NUL.
    const key = keyFields.map((keyField) => item[keyField]).join('\0');
    if (seen.has(key)) problems.push(itemProblem(index, field, `"${item[field]}" appears twice`));
    seen.add(key);
  }
  return problems;
}

async function findUnknownIds(
  scope: Scope,
  items: PushedItem[],
  { field, idsIn, tables, noun }: Reference<PushedItem>,
): Promise<Problem[]> {
  const idsPerItem = items.map(
    (item) => idsIn?.(item) ?? [item[field]].filter((id) => typeof id === 'string'),
  );
  const known = await readKnownIds(scope, tables, distinct(idsPerItem.flat()));
  return idsPerItem.flatMap((ids, index) =>
    ids
      .filter((id) => !known.has(id))
      .map((id) => itemProblem(index, field, `There is no ${noun} "${id}"`)),
  );
}

/** Otherwise the figures would claim to include sales that haven't been made yet. */
async function findFeedIdProblems(
  scope: Scope,
  { includesThrough }: Batch<PushedItem>,
): Promise<Problem[]> {
  if (!includesThrough || includesThrough <= (await readLastFeedId(scope))) return [];
  return [{ path: ['includesThrough'], message: `The feed has no item ${includesThrough}` }];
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
  if (added + changed + deleted > 0) write.announce(set);
  return { added, changed, unchanged: batch.items.length - added - changed, deleted };
}
