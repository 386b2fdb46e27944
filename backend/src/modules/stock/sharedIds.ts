import { idsOf } from '@vanround/domain';

import { invalid } from '../../refusals';
import type { Scope } from '../companies/company';
import { itemProblem } from '../erp/batches';
import type { SyncedTable } from '../sync/columns';
import { readKnownIds } from '../sync/rows';

/** Products and packagings are both stocked under their id, so they must not share one. */
export async function refuseSharedIds(
  scope: Scope,
  items: { id: string }[],
  other: SyncedTable,
  otherNoun: string,
): Promise<void> {
  const taken = await readKnownIds(scope, [other], idsOf(items));
  const problems = items.flatMap(({ id }, index) =>
    taken.has(id) ? itemProblem(index, 'id', `"${id}" is already the id of a ${otherNoun}`) : [],
  );
  if (problems.length > 0) throw invalid(problems);
}
