import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';

import type { Write } from '../companies/company';
import type { Rep } from '../sessions/service';
import { withIds } from '../sync/rows';
import { viewersOf, type Viewers } from '../sync/viewers';
import { tasks } from '../tasks/tables';
import { customers } from './tables';

/** A rep sees their own customers, their department's, nobody's, and those of their tasks. */
export function isCustomerOf({ company, user }: Rep): SQL<boolean> {
  const onTheirTasks = company.db
    .select({ id: tasks.customerId })
    .from(tasks)
    .where(
      and(eq(tasks.companyId, company.companyId), eq(tasks.userId, user.id), not(tasks.deleted)),
    );

  return sql`(
    ${customers.userId} = ${user.id}
    or ${customers.departmentId} = ${user.departmentId}
    or (${customers.userId} is null and ${customers.departmentId} is null)
    or ${inArray(customers.id, onTheirTasks)}
  ) is true`;
}

export interface Visit {
  userId: string;
  customerId: string | null;
}

/**
 * A task that reaches or leaves a rep can bring its customer into their view, or take it out.
 * Stamping the customer makes the phone ask again.
 */
export async function stampVisitedCustomers(write: Write, visits: Visit[]): Promise<void> {
  const visitors = new Map<string, Viewers>();
  for (const { userId, customerId } of visits) {
    if (customerId === null) continue;
    visitors.set(customerId, { ...visitors.get(customerId), ...viewersOf({ userId }) });
  }
  if (visitors.size === 0) return;

  const visitorsJson = JSON.stringify(Object.fromEntries(visitors));
  await write.db
    .update(customers)
    .set({
      stamp: write.stamp,
      formerViewers: sql`${customers.formerViewers} || (${visitorsJson}::jsonb -> ${customers.id})`,
    })
    .where(withIds(write, customers, [...visitors.keys()]));
  write.announce('customers');
}
