import { byId, erpTaskSchema, idsOf, taskSchema, type ErpTask } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Write } from '../companies/company';
import { customers } from '../customers/tables';
import { stampVisitedCustomers, type Visit } from '../customers/visibility';
import { storeBatch, type Batch, type PushedSet } from '../erp/batches';
import { plans } from '../plans/tables';
import type { PulledSet } from '../sync/pages';
import { withIds } from '../sync/rows';
import { noteFormerViewers, wasSeenBy } from '../sync/viewers';
import { users } from '../users/tables';
import { mergeOfficeSteps } from './merge';
import { tasks, type TaskRow } from './tables';

export const pulledTasks: PulledSet = {
  table: tasks,
  itemSchema: taskSchema,
  isVisibleTo: ({ user }) => eq(tasks.userId, user.id),
  wasVisibleTo: (rep) => wasSeenBy(tasks, rep),
};

export const pushedTasks: PushedSet<ErpTask> = {
  table: tasks,
  itemSchema: erpTaskSchema,
  example: {
    id: 'T-1',
    userId: 'U-1',
    planId: 'PLAN-1',
    position: 1,
    customerId: 'C-1',
    title: 'Weekly visit',
    dueDate: '2027-01-07',
    checklist: [{ id: 'shelf', label: 'Check the shelf', required: true }],
  },
  references: [
    { field: 'userId', tables: [users], noun: 'user' },
    { field: 'customerId', tables: [customers], noun: 'customer' },
    { field: 'planId', tables: [plans], noun: 'plan' },
  ],
  store: (company, batch) => company.write((write) => storeTasks(write, batch)),
};

async function storeTasks(write: Write, batch: Batch<ErpTask>) {
  const ids = [...idsOf(batch.items), ...batch.deleted];
  const storedById = byId(
    await write.db
      .select()
      .from(tasks)
      .where(withIds(write, tasks, ids)),
  );

  await stampVisitedCustomers(write, findChangedVisits(batch, storedById));

  const merged = batch.items.map(({ checklist, ...task }) => ({
    ...task,
    checklist: checklist && mergeOfficeSteps(checklist, storedById.get(task.id)?.checklist),
  }));
  const items = await noteFormerViewers(write, tasks, merged);
  return storeBatch(write, tasks, { ...batch, items }, 'tasks');
}

/** The pairs of rep and customer that the batch makes or breaks. */
function findChangedVisits(batch: Batch<ErpTask>, storedById: Map<string, TaskRow>): Visit[] {
  const visits: Visit[] = [];
  for (const item of batch.items) {
    const stored = storedById.get(item.id);
    const { userId, customerId = stored?.customerId ?? null } = item;
    if (!stored || stored.deleted) {
      visits.push({ userId, customerId });
    } else if (userId !== stored.userId || customerId !== stored.customerId) {
      visits.push(stored, { userId, customerId });
    }
  }
  for (const id of batch.deleted) {
    const stored = storedById.get(id);
    if (stored && !stored.deleted) visits.push(stored);
  }
  return visits;
}
