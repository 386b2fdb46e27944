import type { Customer, Task } from '@vanround/domain';
import { and, desc, eq, getTableColumns, isNotNull, lt, sql } from 'drizzle-orm';

import { customers } from '@/data/customers/tables';
import { plans } from '@/data/plans/tables';
import type { Db } from '@/db/database';

import { delivery, type Delivery } from './delivery';
import { tasks } from './tables';

export interface TaskDetail extends Task {
  withdrawn: boolean;
  delivery: Delivery | null;
  planName: string | null;
  customer: Pick<Customer, 'id' | 'name' | 'address' | 'phone' | 'routeDay'> | null;
}

export async function readTask(db: Db, id: string): Promise<TaskDetail | null> {
  const [task] = await db
    .select({
      ...getTableColumns(tasks),
      delivery,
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

export interface VisitNote {
  notes: string;
  finishedAt: string;
}

/** The latest note made at this task's customer before the task itself was finished. */
export async function readLastVisitNote(db: Db, task: Task): Promise<VisitNote | null> {
  if (task.customerId === null) return null;

  const [visit] = await db
    .select({ notes: tasks.notes, finishedAt: sql<string>`${tasks.finishedAt}` })
    .from(tasks)
    .where(
      and(
        eq(tasks.customerId, task.customerId),
        task.finishedAt ? lt(tasks.finishedAt, task.finishedAt) : isNotNull(tasks.finishedAt),
        sql`trim(${tasks.notes}, ${' \n'}) <> ''`,
      ),
    )
    .orderBy(desc(tasks.finishedAt))
    .limit(1);
  return visit ?? null;
}
