import type { CalendarDate } from '../calendar';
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
