import { distinct, idsOf, type Product, type RebateRule } from '@vanround/domain';
import { and, eq, getTableColumns, or } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';

import { customers } from '../customers/tables';
import { rebateRules } from './tables';

/** The rules of the customer's rebate group that name these products or their categories. */
export async function readRebateRules(
  db: Db,
  customerId: string,
  products: readonly Pick<Product, 'id' | 'categoryId'>[],
): Promise<RebateRule[]> {
  const categoryIds = distinct(products.map((product) => product.categoryId));
  const namesOne = or(
    isOneOf(rebateRules.productId, idsOf(products)),
    isOneOf(rebateRules.categoryId, categoryIds),
  );
  return db
    .select(getTableColumns(rebateRules))
    .from(customers)
    .innerJoin(rebateRules, eq(rebateRules.rebateGroupId, customers.rebateGroupId))
    .where(and(eq(customers.id, customerId), namesOne));
}
