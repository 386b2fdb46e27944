import { TASK_STATE_LABELS, taskChangeOf, taskChangeSchema, type TaskWork } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import { enqueueEdit } from '@/data/outbox/enqueue';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import type { TaskDetail } from './reads';
import { tasks } from './tables';

/**
 * Stores the rep's work on a task and queues it for the office. A change of state is sent at once.
 * Ticks and typing wait for a pause, so that the feed doesn't get an item per keystroke.
 */
export async function recordWork(
  tx: Db,
  { clock, newId }: Pick<Store, 'clock' | 'newId'>,
  task: TaskDetail,
  work: Partial<TaskWork>,
): Promise<void> {
  const change = taskChangeSchema.parse(taskChangeOf({ ...task, ...work }, newId()));
  const news = work.state ? TASK_STATE_LABELS[work.state] : 'In progress';

  await tx
    .update(tasks)
    .set({ ...work, editedHere: true })
    .where(eq(tasks.id, task.id));
  await enqueueEdit(
    tx,
    {
      id: change.changeId,
      entity: 'task',
      entityId: task.id,
      path: `/tasks/${encodeURIComponent(task.id)}`,
      body: change,
      title: task.title,
      subtitle: task.customer ? `${news} · ${task.customer.name}` : news,
    },
    clock.now(),
    work.state ? 'atOnce' : 'afterPause',
  );
}
