import {
  calendarIn,
  newTaskSchema,
  plusDays,
  type ErpTask,
  type FeedItem,
  type NewTask,
  type TaskChange,
} from '@vanround/domain';

import { HARBOUR_SETTINGS } from './companies';
import { uuidFor } from './earlierPhone';
import type { Schedule } from './schedule';
import { inTurn, MISSED_VISIT_REASONS, VISIT_NOTES } from './visits';

const MINUTE = 60_000;
const LEAVES_DEPOT = (8 * 60 + 5) * MINUTE;
const TIME_PER_STOP = 23 * MINUTE;
const STOPS_MADE_TODAY = 4;
const MISSED_STOP = 4;

export const calendar = calendarIn(HARBOUR_SETTINGS.timeZone);

export interface PastVisit {
  task: ErpTask;
  finishedAt: Date;
}

/**
 * The tasks that the demo finishes itself: those of earlier days, and the first stops of today.
 * It leaves alone any task that someone has worked on, and a day that someone has begun.
 */
export function visitsToReport(
  { tasks, todaysStops }: Schedule,
  feed: FeedItem[],
  now: Date,
): PastVisit[] {
  const today = calendar.dateOf(now);
  const workedOn = new Set(feed.map((item) => item.entityId));
  const dayIsBegun = todaysStops.some((stop) => workedOn.has(stop.id));
  const stopsMade = dayIsBegun ? 0 : Math.min(STOPS_MADE_TODAY, todaysStops.length / 2);

  return tasks
    .filter((task) => task.dueDate < today && !workedOn.has(task.id))
    .concat(todaysStops.slice(0, stopsMade))
    .map((task) => ({ task, finishedAt: timeOfVisit(task, now) }))
    .sort((a, b) => a.finishedAt.getTime() - b.finishedAt.getTime());
}

/** When the demo starts early in the morning, today's stops move up so that none lies ahead. */
function timeOfVisit(task: ErpTask, now: Date): Date {
  const midnight = calendar.startOf(task.dueDate).getTime();
  const usualTime = (stop: number) => LEAVES_DEPOT + stop * TIME_PER_STOP;
  const pace = Math.min(1, (now.getTime() - midnight) / usualTime(STOPS_MADE_TODAY));
  return new Date(midnight + usualTime(task.position ?? 0) * pace);
}

export function outcomeOf({ task, finishedAt }: PastVisit): TaskChange {
  const change = { changeId: uuidFor(task.id), finishedAt: finishedAt.toISOString() };
  const dayOfMonth = finishedAt.getUTCDate();

  if (task.position === MISSED_STOP) {
    return {
      ...change,
      state: 'notDone',
      ...inTurn(MISSED_VISIT_REASONS, dayOfMonth),
      checklist: [],
    };
  }

  return {
    ...change,
    state: 'done',
    notes: task.position ? inTurn(VISIT_NOTES, task.position + dayOfMonth * 3) : '',
    checklist: (task.checklist ?? []).map((step, index, all) => ({
      id: step.label,
      done: true,
      doneAt: new Date(finishedAt.getTime() - (all.length - index) * 3 * MINUTE).toISOString(),
    })),
  };
}

/** The rep has promised to call back tomorrow at the stop that they missed this morning. */
export function followUpsTo(visits: PastVisit[], now: Date): NewTask[] {
  const today = calendar.dateOf(now);
  return visits
    .filter(({ task }) => task.dueDate === today && task.position === MISSED_STOP)
    .map(({ task }) =>
      newTaskSchema.parse({
        ...task,
        id: uuidFor(`follow-up to ${task.id}`),
        followUpOf: task.id,
        dueDate: plusDays(today, 1),
        checklist: task.checklist?.map((step) => ({ ...step, id: step.label })),
      }),
    );
}
