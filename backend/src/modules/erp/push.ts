import type { PushedSetName } from '@vanround/domain';

import { onlyRow } from '../../db/sql';
import { invalid } from '../../refusals';
import type { Company, Scope } from '../companies/company';
import type { Batch, PushedItem, Stored } from './batches';
import { checkBatch, type Arriving } from './check';
import { PUSHED_SETS } from './sets';

type NamedBatch = Batch<PushedItem> & { set: PushedSetName };

export type SentBatch = Partial<NamedBatch> & { set: PushedSetName };

export interface PushResult extends Stored {
  unchanged: number;
}

/** Thrown to roll a dry run back. */
class DryRunEnded extends Error {}

/** Stores the whole batch, or refuses it and changes nothing. */
export async function pushBatch(company: Company, sent: SentBatch): Promise<PushResult> {
  return store(company, onlyRow(await checkAll(company, [sent])));
}

/** Stores all the batches in order, or none. A batch may refer to rows that an earlier one adds. */
export async function pushBatches(
  company: Company,
  sent: SentBatch[],
  { dryRun = false } = {},
): Promise<PushResult[]> {
  const batches = await checkAll(company, sent);
  const results: PushResult[] = [];
  try {
    await company.write(async (write) => {
      const inThisWrite: Company = { ...write, write: (work) => work(write) };
      for (const batch of batches) results.push(await store(inThisWrite, batch));
      if (dryRun) throw new DryRunEnded();
    });
  } catch (error) {
    if (!(error instanceof DryRunEnded)) throw error;
  }
  return results;
}

/** Runs before the write, which the company's other writers must wait for. */
async function checkAll(scope: Scope, sent: SentBatch[]): Promise<NamedBatch[]> {
  const batches = [];
  const problems = [];
  const arriving: Arriving = new Map();
  for (const { set, items = [], deleted = [], includesThrough } of sent) {
    const { table } = PUSHED_SETS[set];
    const checked = await checkBatch(
      scope,
      PUSHED_SETS[set],
      { items, deleted, includesThrough },
      arriving,
    );
    batches.push({ set, ...checked.batch });
    for (const problem of checked.problems) problems.push({ set, ...problem });
    if (table) arriving.set(table, items);
  }
  if (problems.length > 0) throw invalid(problems);
  return batches;
}

async function store(company: Company, batch: NamedBatch): Promise<PushResult> {
  const stored = await PUSHED_SETS[batch.set].store(company, batch);
  return { ...stored, unchanged: batch.items.length - stored.added.length - stored.changed.length };
}
