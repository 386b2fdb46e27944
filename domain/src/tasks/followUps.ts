import { nextRouteDate, plusDays, type CalendarDate } from '../calendar';
import type { NewTask, Task } from '../contracts';

/** The same visit on another day, with the steps that are still to do. */
export function followUpFor(task: Task, id: string, dueDate: CalendarDate): NewTask {
  return {
    id,
    dueDate,
    title: task.title,
    customerId: task.customerId,
    instructions: task.instructions,
    checklist: task.checklist.filter((step) => !step.done),
    followUpOf: task.id,
  };
}

/** The dates on offer. For a visit called off ahead of its day, the route day is the one after it. */
export function followUpDates(dueDate: CalendarDate, routeDay: number | null, today: CalendarDate) {
  const missedOn = dueDate > today ? dueDate : today;
  return {
    tomorrow: plusDays(today, 1),
    routeDay: routeDay === null ? null : nextRouteDate(missedOn, routeDay),
  };
}
