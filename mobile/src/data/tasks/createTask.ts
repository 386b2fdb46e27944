import { newTaskSchema, searchTextOf, type CalendarDate, type NewTask } from '@vanround/domain';

import { readAccount } from '@/data/account/reads';
import { enqueue } from '@/data/outbox/enqueue';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { tasks } from './tables';

export interface OwnTask {
  title: string;
  dueDate: CalendarDate;
  customerId?: string | null;
  /** Their wording. Blank ones are left out. */
  steps?: readonly string[];
}

/** Stores a task that the rep made, and queues it for the office. */
export async function addTask(tx: Db, task: NewTask, now: Date): Promise<void> {
  const { user } = await readAccount(tx);

  await tx.insert(tasks).values({
    ...task,
    userId: user.id,
    state: 'open',
    notes: '',
    searchText: searchTextOf(task.title),
    editedHere: true,
  });
  await enqueue(
    tx,
    {
      id: task.id,
      entity: 'task',
      entityId: task.id,
      path: '/tasks',
      body: task,
      title: task.title,
      subtitle: task.followUpOf ? 'New follow-up' : 'New task',
    },
    now,
  );
}

/** Returns the new task's id. */
export async function createTask(
  store: Store,
  { title, dueDate, customerId, steps = [] }: OwnTask,
): Promise<string> {
  const labels = steps.map((label) => label.trim()).filter(Boolean);
  const task = newTaskSchema.parse({
    id: store.newId(),
    title: title.trim(),
    dueDate,
    customerId,
    checklist: labels.map((label) => ({ id: store.newId(), label })),
  });

  await store.write((tx) => addTask(tx, task, store.clock.now()));
  return task.id;
}
