import { idsOf } from '@vanround/domain';

import { invalid } from '../../refusals';
import type { Scope } from '../companies/company';
import { itemProblem } from '../erp/batches';
import { packagings } from '../packagings/tables';
import { products } from '../products/tables';
import { readKnownIds } from '../sync/rows';

const OTHER_GOODS = {
  products: { table: packagings, noun: 'packaging' },
  packagings: { table: products, noun: 'product' },
};

/** Products and packagings are both stocked under their id, so they must not share one. */
export async function refuseSharedIds(
  scope: Scope,
  set: keyof typeof OTHER_GOODS,
  items: { id: string }[],
): Promise<void> {
  const { table, noun } = OTHER_GOODS[set];
  const taken = await readKnownIds(scope, [table], idsOf(items));

  const problems = items.flatMap(({ id }, index) => {
    if (!taken.has(id)) return [];
    return { set, ...itemProblem(index, 'id', `"${id}" is already the id of a ${noun}`) };
  });
  if (problems.length > 0) throw invalid(problems);
}
