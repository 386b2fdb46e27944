import { byId, distinct } from '@vanround/domain';
import { and } from 'drizzle-orm';

import { invalid } from '../../refusals';
import type { Scope } from '../companies/company';
import type { Flag } from '../feed/flags';
import type { Rep } from '../sessions/service';
import { withIds } from '../sync/rows';
import { isAssignedTo, wasEverSeenBy } from '../sync/viewers';
import { customers, type CustomerRow } from './tables';
import { isCustomerOf } from './visibility';

export async function readCustomers(
  scope: Scope,
  ids: (string | null)[],
): Promise<Map<string, CustomerRow>> {
  return byId(
    await scope.db
      .select()
      .from(customers)
      .where(withIds(scope, customers, distinct(ids))),
  );
}

/** The customer that a rep's item names, if any. Refuses one that was never on the rep's phone. */
export function namedCustomer(
  known: Map<string, CustomerRow>,
  rep: Rep,
  customerId: string | null,
): CustomerRow | null {
  if (customerId === null) return null;
  const customer = known.get(customerId);
  if (customer && wasEverSeenBy(customer, rep)) return customer;
  throw invalid([{ path: ['customerId'], message: `There is no customer "${customerId}"` }]);
}

/** Says if the customer has left the rep's phone, or would have on its next sync. */
export async function customerFlags(
  scope: Scope,
  rep: Rep,
  customer: CustomerRow | null,
): Promise<Flag[]> {
  if (customer?.deleted) return ['customerDeleted'];
  if (!customer || isAssignedTo(customer, rep)) return [];

  const isOnTheirTasks = and(withIds(scope, customers, [customer.id]), isCustomerOf(rep));
  return (await scope.db.$count(customers, isOnTheirTasks)) > 0 ? [] : ['customerReassigned'];
}
