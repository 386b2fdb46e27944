import type { PushedSetName } from '@vanround/domain';

import { invalid, Refusal } from '../../refusals';
import type { Company } from '../companies/company';
import type { PushedItem } from './batches';
import { pushBatch, type PushResult } from './push';

/** A batch of one, whose problems name the field without its place in the batch. */
export async function pushItem(
  company: Company,
  set: PushedSetName,
  item: PushedItem,
): Promise<PushResult> {
  try {
    return await pushBatch(company, { set, items: [item] });
  } catch (error) {
    if (!(error instanceof Refusal) || !error.problems) throw error;
    throw invalid(error.problems.map(({ path, message }) => ({ path: path.slice(2), message })));
  }
}
