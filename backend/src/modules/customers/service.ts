import { and, or } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import { invalid } from '../../refusals';
import type { Scope } from '../companies/company';
import type { Flag } from '../feed/flags';
import type { Rep } from '../sessions/service';
import { withIds } from '../sync/rows';
import { wasSeenBy } from '../sync/viewers';
import { customers } from './tables';
import { isCustomerOf } from './visibility';

/** Refuses a customer that was never on the rep's phone, and flags one that has left it since. */
export async function checkCustomer(
  scope: Scope,
  rep: Rep,
  customerId: string | null,
): Promise<Flag[]> {
  if (customerId === null) return [];

  const isTheirs = isCustomerOf(rep);
  const wasTheirs = or(
    wasSeenBy(customers, rep),
    isAnyOf(customers.departmentId, rep.allDepartmentIds),
  );
  const [customer] = await scope.db
    .select({ deleted: customers.deleted, isTheirs })
    .from(customers)
    .where(and(withIds(scope, customers, [customerId]), or(isTheirs, wasTheirs)));

  if (!customer)
    throw invalid([{ path: ['customerId'], message: `There is no customer "${customerId}"` }]);
  if (customer.deleted) return ['customerDeleted'];
  return customer.isTheirs ? [] : ['customerReassigned'];
}
