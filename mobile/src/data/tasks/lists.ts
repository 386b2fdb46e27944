import { plusDays, type CalendarDate, type ZoneCalendar } from '@vanround/domain';
import { and, desc, eq, gte, inArray, lt, not, or, sql, type SQL } from 'drizzle-orm';

import { customers } from '@/data/customers/tables';
import { plans } from '@/data/plans/tables';
import type { Db } from '@/db/database';
import { containsWords } from '@/db/search';

import { delivery } from './delivery';
import { tasks } from './tables';

const isListed = eq(tasks.withdrawn, false);
const isOpen = eq(tasks.state, 'open');

const stopOrder = [
  tasks.dueDate,
  sql`${plans.name} nulls last`,
  sql`${tasks.position} nulls last`,
  tasks.title,
  tasks.id,
];

function selectSummaries(db: Db, condition: SQL | undefined) {
  return db
    .select({
      id: tasks.id,
      title: tasks.title,
      dueDate: tasks.dueDate,
      state: tasks.state,
      reason: tasks.reason,
      reasonDetails: tasks.reasonDetails,
      notes: tasks.notes,
      finishedAt: tasks.finishedAt,
      position: tasks.position,
      planId: plans.id,
      planName: plans.name,
      customerName: customers.name,
      customerAddress: customers.address,
      delivery,
      stepCount: sql<number>`json_array_length(${tasks.checklist})`,
      stepsDone: sql<number>`(select count(*) from json_each(${tasks.checklist}) where value ->> 'done')`,
    })
    .from(tasks)
    .leftJoin(customers, eq(customers.id, tasks.customerId))
    .leftJoin(plans, eq(plans.id, tasks.planId))
    .where(and(isListed, condition));
}

/** What a list shows of a task. */
export type TaskSummary = Awaited<ReturnType<typeof selectSummaries>>[number];

export async function readTasksDueOn(db: Db, day: CalendarDate): Promise<TaskSummary[]> {
  return selectSummaries(db, eq(tasks.dueDate, day)).orderBy(...stopOrder);
}

/** What is due today, still open from earlier days, or was finished today. */
export async function readTodaysTasks(
  db: Db,
  today: CalendarDate,
  { startOf }: Pick<ZoneCalendar, 'startOf'>,
): Promise<TaskSummary[]> {
  const isDue = eq(tasks.dueDate, today);
  const isOverdue = and(isOpen, lt(tasks.dueDate, today));
  const wasFinishedToday = and(
    gte(tasks.finishedAt, startOf(today).toISOString()),
    lt(tasks.finishedAt, startOf(plusDays(today, 1)).toISOString()),
  );
  return selectSummaries(db, or(isDue, isOverdue, wasFinishedToday)).orderBy(...stopOrder);
}

export async function readOpenTasksOf(db: Db, customerId: string): Promise<TaskSummary[]> {
  return selectSummaries(db, and(eq(tasks.customerId, customerId), isOpen)).orderBy(...stopOrder);
}

export async function readStopsOf(db: Db, planId: string): Promise<TaskSummary[]> {
  return selectSummaries(db, eq(tasks.planId, planId)).orderBy(...stopOrder);
}

export async function readFollowUpsOf(db: Db, taskId: string): Promise<TaskSummary[]> {
  return selectSummaries(db, eq(tasks.followUpOf, taskId)).orderBy(...stopOrder);
}

/** A customer's finished tasks, latest first. */
export async function readVisitsTo(
  db: Db,
  customerId: string,
  limit: number,
): Promise<TaskSummary[]> {
  return selectSummaries(db, and(eq(tasks.customerId, customerId), not(isOpen)))
    .orderBy(desc(tasks.finishedAt))
    .limit(limit);
}

/** By title or customer, across all dates: open tasks by due date, then finished ones, latest first. */
export async function searchTasks(
  db: Db,
  { query, limit }: { query: string; limit: number },
): Promise<TaskSummary[]> {
  const searchText = sql`${tasks.searchText} || ' ' || coalesce(${customers.searchText}, '')`;
  const order = [desc(isOpen), desc(tasks.finishedAt), tasks.dueDate, tasks.position, tasks.id];
  // Choosing the ids first spares SQLite counting the steps of matches that miss the page.
  const page = db
    .select({ id: tasks.id })
    .from(tasks)
    .leftJoin(customers, eq(customers.id, tasks.customerId))
    .where(and(isListed, containsWords(searchText, query)))
    .orderBy(...order)
    .limit(limit);
  return selectSummaries(db, inArray(tasks.id, page)).orderBy(...order);
}

export async function readDaysWithOpenTasks(db: Db, days: CalendarDate[]): Promise<CalendarDate[]> {
  const rows = await db
    .selectDistinct({ dueDate: tasks.dueDate })
    .from(tasks)
    .where(and(isListed, isOpen, inArray(tasks.dueDate, days)));
  return rows.map((row) => row.dueDate);
}
