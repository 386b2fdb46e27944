import {
  findReasonProblem,
  missingSteps,
  taskSchema,
  type NewTask,
  type TaskChange,
} from '@vanround/domain';
import { and, eq, or } from 'drizzle-orm';

import { conflict, invalid, notFound } from '../../refusals';
import type { Write } from '../companies/company';
import { customerFlags, namedCustomer, readCustomers } from '../customers/service';
import { stampVisitedCustomers } from '../customers/visibility';
import type { Flag } from '../feed/flags';
import type { Arrival, Booking } from '../feed/intake';
import type { Rep } from '../sessions/service';
import { withIds } from '../sync/rows';
import { isAssignedTo, wasSeenBy } from '../sync/viewers';
import { mergeRepChange, ticksOnRemovedSteps } from './merge';
import { tasks, type TaskRow } from './tables';

export async function bookNewTask(write: Write, arrival: Arrival<NewTask>): Promise<Booking> {
  const { db, companyId, stamp } = write;
  const { rep, item: task } = arrival;
  const customer = namedCustomer(
    await readCustomers(write, [task.customerId]),
    rep,
    task.customerId,
  );
  const flags = await customerFlags(write, rep, customer);

  const [added] = await db
    .insert(tasks)
    .values({ ...task, companyId, stamp, userId: rep.user.id })
    .onConflictDoNothing()
    .returning();
  if (!added) throw conflict('Another task already has this id.');

  if (customer && !isAssignedTo(customer, rep)) await stampVisitedCustomers(write, [added]);
  write.announce('tasks', rep.user.id);
  return { arrival, entityId: task.id, body: toFeedBody(added, null), flags, movements: [] };
}

export async function bookTaskChange(
  write: Write,
  arrival: Arrival<{ taskId: string; change: TaskChange }>,
): Promise<Booking> {
  const { db, stamp } = write;
  const { rep } = arrival;
  const { taskId, change } = arrival.item;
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
    write.announce('tasks', rep.user.id);
  }
  const worked = { ...stored, ...work };
  const removedSteps = ticksOnRemovedSteps(stored, change);
  const body = toFeedBody({ ...worked, userId: rep.user.id }, change.changeId, removedSteps);
  const flags = flagsOf(worked, rep);
  if (removedSteps.length > 0) flags.push('stepsRemoved');
  return { arrival, entityId: taskId, body, flags, movements: [] };
}

/** Leaves out the columns that are the backend's own. */
function toFeedBody(
  row: TaskRow,
  changeId: string | null,
  removedSteps: TaskChange['checklist'] = [],
) {
  const fields = Object.entries(row).filter(([field]) => field in taskSchema.shape);
  return { ...Object.fromEntries(fields), changeId, removedSteps };
}

function flagsOf(task: TaskRow, { user }: Rep): Flag[] {
  const flags: Flag[] = [];
  if (task.deleted) flags.push('taskDeleted');
  if (task.userId !== user.id) flags.push('taskReassigned');
  if (task.state === 'done' && missingSteps(task.checklist).length > 0) {
    flags.push('requiredStepsOpen');
  }
  return flags;
}
