import type { CalendarDate, ZoneCalendar } from '../calendar';
import type { Task, TaskState } from '../contracts';

export const TASK_STATE_LABELS: Record<TaskState, string> = {
  open: 'Open',
  done: 'Done',
  notDone: 'Not done',
};

/** A finished task can be reopened until the end of the company's day. */
export function canReopen(
  { finishedAt }: Pick<Task, 'finishedAt'>,
  today: CalendarDate,
  { dateOf }: Pick<ZoneCalendar, 'dateOf'>,
): boolean {
  return finishedAt !== null && dateOf(finishedAt) === today;
}
