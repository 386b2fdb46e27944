import {
  newTaskSchema,
  plusDays,
  type ErpTask,
  type FeedItem,
  type NewTask,
  type TaskChange,
} from '@vanround/domain';

import { uuidFor } from './earlierPhone';
import { calendar, earlierThatDay, momentOf } from './moments';
import type { Schedule } from '../schedule';
import { inTurn } from '../inTurn';
import { MISSED_VISIT_REASONS, VISIT_NOTES } from '../visits';

const MINUTES_PER_STEP = 3;
/** By a stop's position. The first is for a job outside any plan. */
const STOP_TIMES = [
  '07:50',
  '08:28',
  '08:51',
  '09:14',
  '09:37',
  '10:20',
  '10:55',
  '11:32',
  '12:10',
  '13:45',
  '14:25',
  '15:05',
];
const STOPS_MADE_TODAY = 4;
const MISSED_STOP = 4;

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
    .map((task) => ({
      task,
      finishedAt: momentOf(task.dueDate, inTurn(STOP_TIMES, task.position ?? 0), now),
    }))
    .sort((a, b) => a.finishedAt.getTime() - b.finishedAt.getTime());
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
      doneAt: earlierThatDay(finishedAt, (all.length - index) * MINUTES_PER_STEP).toISOString(),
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
