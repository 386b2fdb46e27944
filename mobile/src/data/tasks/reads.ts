import type { Customer, Task } from '@vanround/domain';
import { eq, getTableColumns } from 'drizzle-orm';

import { customers } from '@/data/customers/tables';
import { plans } from '@/data/plans/tables';
import type { Db } from '@/db/database';

import { tasks } from './tables';

export interface TaskDetail extends Task {
  withdrawn: boolean;
  planName: string | null;
  customer: Pick<Customer, 'id' | 'name' | 'address' | 'phone' | 'routeDay'> | null;
}

export async function readTask(db: Db, id: string): Promise<TaskDetail | null> {
  const [task] = await db
    .select({
      ...getTableColumns(tasks),
      planName: plans.name,
      customer: {
        id: customers.id,
        name: customers.name,
        address: customers.address,
        phone: customers.phone,
        routeDay: customers.routeDay,
      },
    })
    .from(tasks)
    .leftJoin(customers, eq(customers.id, tasks.customerId))
    .leftJoin(plans, eq(plans.id, tasks.planId))
    .where(eq(tasks.id, id));
  return task ?? null;
}
