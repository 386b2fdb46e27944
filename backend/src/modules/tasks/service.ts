import { findReasonProblem, taskSchema, type NewTask, type TaskChange } from '@vanround/domain';
import { and, eq, or } from 'drizzle-orm';

import { conflict, invalid, notFound } from '../../refusals';
import { checkCustomer } from '../customers/service';
import { stampVisitedCustomers } from '../customers/visibility';
import type { Envelope } from '../feed/envelope';
import type { Flag } from '../feed/flags';
import { takeOnce } from '../feed/intake';
import { announceChange } from '../live/notices';
import type { Rep } from '../sessions/service';
import { withIds } from '../sync/rows';
import { wasSeenBy } from '../sync/viewers';
import { mergeRepChange } from './merge';
import { tasks, type TaskRow } from './tables';

export function addTask(envelope: Envelope, task: NewTask) {
  const { rep } = envelope;
  return takeOnce(envelope, { kind: 'task', id: task.id, entityId: task.id }, async (write) => {
    const { db, companyId, stamp } = write;
    const flags = await checkCustomer(write, rep, task.customerId);
    const [added] = await db
      .insert(tasks)
      .values({ ...task, companyId, stamp, userId: rep.user.id })
      .onConflictDoNothing()
      .returning();
    if (!added) throw conflict('Another task already has this id.');

    if (flags.includes('customerReassigned')) {
      await stampVisitedCustomers(write, [added]);
      await announceChange(write, ['customers'], rep.user.id);
    }
    await announceChange(write, ['tasks'], rep.user.id);
    return { body: toFeedBody(added, null), flags };
  });
}

export function changeTask(envelope: Envelope, taskId: string, change: TaskChange) {
  const { rep } = envelope;
  const { changeId } = change;
  return takeOnce(envelope, { kind: 'task', id: changeId, entityId: taskId }, async (write) => {
    const { db, stamp } = write;
    const isThisTask = withIds(write, tasks, [taskId]);
    const isOrWasTheirs = or(eq(tasks.userId, rep.user.id), wasSeenBy(tasks, rep));
    const [stored] = await db.select().from(tasks).where(and(isThisTask, isOrWasTheirs));
    if (!stored) throw notFound('The office has no such task for you.');

    const work = mergeRepChange(stored, change, stamp);
    const problem = work.state === 'notDone' && findReasonProblem(work);
    if (problem) throw invalid([{ path: [problem.field], message: problem.message }]);

    // A task that is now another rep's stays as they have it. The office still gets the work.
    if (stored.userId === rep.user.id) {
      await db
        .update(tasks)
        .set({ ...work, stamp })
        .where(isThisTask);
      await announceChange(write, ['tasks'], rep.user.id);
    }
    const worked = { ...stored, ...work };
    return {
      body: toFeedBody({ ...worked, userId: rep.user.id }, changeId),
      flags: flagsOf(worked, rep),
    };
  });
}

/** Parsing leaves out the columns that are the backend's own. */
function toFeedBody(row: TaskRow, changeId: string | null) {
  return { ...taskSchema.parse(row), changeId };
}

function flagsOf(task: TaskRow, { user }: Rep): Flag[] {
  const flags: Flag[] = [];
  if (task.deleted) flags.push('taskDeleted');
  if (task.userId !== user.id) flags.push('taskReassigned');
  if (task.state === 'done' && task.checklist.some((step) => step.required && !step.done)) {
    flags.push('requiredStepsOpen');
  }
  return flags;
}
