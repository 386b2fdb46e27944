import { isOverdue, type CalendarDate, type Format } from '@vanround/domain';

import type { TaskSummary } from '@/data/tasks/lists';
import { countOf } from '@/utils/countOf';

/** "2 of 4 steps" */
export function stepProgress({ stepsDone, stepCount }: TaskSummary): string {
  return `${stepsDone} of ${countOf(stepCount, 'step')}`;
}

/** "Today · Stop 5 · 2 of 4 steps" */
export function dueAndProgress(task: TaskSummary, today: CalendarDate, format: Format): string {
  const parts = [
    isOverdue(task, today) && 'Overdue',
    format.relativeDay(task.dueDate, today),
    task.position !== null && `Stop ${task.position}`,
    task.stepCount > 0 && stepProgress(task),
  ];
  return parts.filter(Boolean).join(' · ');
}
