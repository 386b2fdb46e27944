import { setImmediate } from 'node:timers/promises';

import { distinct } from '@vanround/domain';

import { findProblems, type Problem } from '../../refusals';
import type { Scope } from '../companies/company';
import { readLastFeedId } from '../feed/reads';
import type { SyncedTable } from '../sync/columns';
import { readKnownIds } from '../sync/rows';
import {
  itemProblem,
  type Batch,
  type PushedItem,
  type PushedSet,
  type Reference,
} from './batches';
import { withStoredFields } from './storedFields';

const ITEMS_BETWEEN_PAUSES = 200;

/** The items of earlier batches that will be stored together with this one. */
export type Arriving = Map<SyncedTable, PushedItem[]>;

/** Finds every problem at once, so that a long export isn't mended one refusal at a time. */
export async function checkBatch(
  scope: Scope,
  set: PushedSet,
  sent: Batch<PushedItem>,
  arriving: Arriving,
) {
  const { parsed, problems } = await parseItems(
    set,
    await withStoredFields(scope, set, sent.items),
  );
  const found = [problems, findRepeats(set, parsed, sent.deleted)];
  for (const reference of set.references ?? [])
    found.push(await findUnknownIds(scope, parsed, reference, arriving));
  found.push(await findFeedIdProblems(scope, sent));

  return { batch: { ...sent, items: parsed }, problems: found.flat() };
}

/** An item that fails keeps its sound fields, so that the later checks still cover those. */
async function parseItems({ itemSchema }: PushedSet, items: PushedItem[]) {
  const parsed: PushedItem[] = [];
  const problems: Problem[] = [];

  for (const [index, item] of items.entries()) {
    // Other companies' requests are served in the pauses.
    if (index % ITEMS_BETWEEN_PAUSES === 0) await setImmediate();

    const { data } = itemSchema.safeParse(item);
    if (data) {
      parsed.push(data);
      continue;
    }

    const soundFields = { ...item };
    for (const { path, message } of findProblems(itemSchema, item)) {
      problems.push({ path: ['items', index, ...path], message });
      soundFields[String(path[0])] = undefined;
    }
    parsed.push(soundFields);
  }
  return { parsed, problems };
}

function findRepeats(
  { keyFields = ['id'] }: PushedSet,
  items: PushedItem[],
  deleted: string[],
): Problem[] {
  const [field] = keyFields;
  const seen = new Set(deleted);
  const problems = [];
  for (const [index, item] of items.entries()) {
    if (keyFields.some((keyField) => item[keyField] === undefined)) continue;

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
  arriving: Arriving,
): Promise<Problem[]> {
  const named = items.flatMap((item, index) => {
    if (item[field] == null) return [];
    const ids = idsIn?.(item) ?? [{ id: String(item[field]), path: [] }];
    return ids.map(({ id, path }) => ({ id, path: ['items', index, field, ...path] }));
  });
  if (named.length === 0) return [];

  const known = await readKnownIds(scope, tables, distinct(named.map(({ id }) => id)));
  const coming = new Set(
    tables.flatMap((table) => arriving.get(table) ?? []).map((item) => item.id),
  );
  return named
    .filter(({ id }) => !known.has(id) && !coming.has(id))
    .map(({ id, path }) => ({ path, message: `There is no ${noun} "${id}"` }));
}

/** Otherwise the figures would claim to include sales that haven't been made yet. */
async function findFeedIdProblems(
  scope: Scope,
  { includesThrough }: Batch<PushedItem>,
): Promise<Problem[]> {
  if (!includesThrough || includesThrough <= (await readLastFeedId(scope))) return [];
  return [{ path: ['includesThrough'], message: `The feed has no item ${includesThrough}` }];
}
