import { canReopen, taskAfter } from '@vanround/domain';

import { readOutbox, type OutboxEntry } from '@/data/outbox/reads';
import { readFollowUpsOf, readTodaysTasks, type TaskSummary } from '@/data/tasks/lists';
import { readLastVisitNote, readTask, type TaskDetail, type VisitNote } from '@/data/tasks/reads';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';

/** A task and all that its screen shows around it. */
export interface Visit {
  task: TaskDetail;
  /** The task that this one follows up. */
  original: TaskDetail | null;
  followUps: TaskSummary[];
  lastNote: VisitNote | null;
  /** The item about this task that the office refused. */
  refused: OutboxEntry | null;
  wasFinishedToday: boolean;
  next: TaskSummary | null;
}

/** One read for the whole screen, so that nothing arrives late and moves a row under the thumb. */
export function useVisit(taskId: string) {
  const today = useToday();
  const format = useFormat();

  return useRead(['visit', taskId, today], async (db): Promise<Visit | null> => {
    const task = await readTask(db, taskId);
    if (!task) return null;

    const wasFinishedToday = canReopen(task, today, format);
    const todaysTasks = wasFinishedToday ? await readTodaysTasks(db, today, format) : [];
    const unsent = await readOutbox(db, { entity: 'task', entityId: taskId });
    return {
      task,
      original: task.followUpOf ? await readTask(db, task.followUpOf) : null,
      followUps: await readFollowUpsOf(db, taskId),
      lastNote: await readLastVisitNote(db, task),
      refused: unsent.find((item) => item.failed) ?? null,
      wasFinishedToday,
      next: taskAfter(task, todaysTasks, today),
    };
  });
}
