import type { CalendarDate } from '../calendar';
import type { Task, TaskState } from '../contracts';

type Scheduled = Pick<Task, 'state' | 'dueDate' | 'planId' | 'finishedAt'>;

export type TaskTally = Record<TaskState | 'finished' | 'all', number>;

export interface AgendaPlan<Item> {
  planId: string;
  openStops: Item[];
  tally: TaskTally;
}

/** A day's tasks in the order that a rep works them. */
export interface Agenda<Item> {
  overdue: Item[];
  plans: AgendaPlan<Item>[];
  outsidePlans: Item[];
  finished: Item[];
}

export function isOverdue(task: Pick<Task, 'state' | 'dueDate'>, today: CalendarDate): boolean {
  return task.state === 'open' && task.dueDate < today;
}

export function tallyTasks(tasks: readonly Pick<Task, 'state'>[]): TaskTally {
  const tally = { open: 0, done: 0, notDone: 0 };
  for (const task of tasks) tally[task.state] += 1;
  return { ...tally, finished: tally.done + tally.notDone, all: tasks.length };
}

function latestFinishedFirst(a: Scheduled, b: Scheduled): number {
  return new Date(b.finishedAt ?? 0).getTime() - new Date(a.finishedAt ?? 0).getTime();
}

/** Takes the tasks in stop order. Open ones from before `day` lead, apart from their plans. */
export function agendaOf<Item extends Scheduled>(
  tasks: readonly Item[],
  day: CalendarDate,
): Agenda<Item> {
  const due = tasks.filter((task) => task.dueDate === day);
  const planIds = new Set(due.flatMap((task) => task.planId ?? []));

  return {
    overdue: tasks.filter((task) => isOverdue(task, day)),
    plans: [...planIds].map((planId) => {
      const stops = due.filter((task) => task.planId === planId);
      const openStops = stops.filter((stop) => stop.state === 'open');
      return { planId, openStops, tally: tallyTasks(stops) };
    }),
    outsidePlans: due.filter((task) => task.planId === null && task.state === 'open'),
    finished: tasks.filter((task) => task.state !== 'open').sort(latestFinishedFirst),
  };
}

/** The open tasks that are due on the agenda's own day, plans first. */
export function dueTasksOf<Item>(agenda: Agenda<Item>): Item[] {
  return [...agenda.plans.flatMap((plan) => plan.openStops), ...agenda.outsidePlans];
}

export function isNextStop<Item>(task: Item, agenda: Agenda<Item>): boolean {
  return agenda.plans.some((plan) => plan.openStops[0] === task);
}

/**
 * Where to go after finishing a task, among today's tasks in stop order: on along its plan, then back
 * to any stop that was skipped, then to the rest of the day, and last to what is overdue.
 */
export function taskAfter<Item extends Scheduled & Pick<Task, 'id'>>(
  finished: Pick<Task, 'id' | 'planId'>,
  tasks: readonly Item[],
  today: CalendarDate,
): Item | null {
  const agenda = agendaOf(tasks, today);
  const place = tasks.findIndex((task) => task.id === finished.id);
  const stops = agenda.plans.find((plan) => plan.planId === finished.planId)?.openStops ?? [];
  const onward = stops.find((stop) => tasks.indexOf(stop) > place);

  return onward ?? stops[0] ?? dueTasksOf(agenda)[0] ?? agenda.overdue[0] ?? null;
}
