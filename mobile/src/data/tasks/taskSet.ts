import { searchTextOf, taskSchema, withWorkKept, type Task } from '@vanround/domain';

import { readUnsentIds } from '@/data/outbox/reads';
import { defineDataSet } from '@/data/pulling/dataSet';
import { isOneOf, upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { tasks } from './tables';

async function readUnsentWork(tx: Db): Promise<Map<string, Task>> {
  const ids = [...(await readUnsentIds(tx, 'task'))];
  const rows = await tx.select().from(tasks).where(isOneOf(tasks.id, ids));
  return new Map(rows.map((task) => [task.id, task]));
}

async function savePulledTasks(tx: Db, pulled: Task[]): Promise<void> {
  const unsentWork = await readUnsentWork(tx);
  const rows = pulled.map((fromOffice) => {
    const work = unsentWork.get(fromOffice.id);
    const task = work ? withWorkKept(fromOffice, work) : fromOffice;
    return { ...task, searchText: searchTextOf(task.title), withdrawn: false };
  });
  await upsertRows(tx, tasks, rows);
}

export const taskSet = defineDataSet({
  name: 'tasks',
  itemSchema: taskSchema,
  save: savePulledTasks,
  remove: (tx, ids) => tx.update(tasks).set({ withdrawn: true }).where(isOneOf(tasks.id, ids)),
});
