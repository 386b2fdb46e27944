import { isOverdue } from '@vanround/domain';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

export interface MarkedTask {
  task: TaskSummary;
  /** What to say of the task if it is neither finished nor overdue. */
  mark?: 'next' | 'dueDate';
}

export function TaskBadge({ task, mark }: MarkedTask) {
  const today = useToday();
  const format = useFormat();

  if (task.state === 'done') return <Badge label="Done" tone="good" />;
  if (task.state === 'notDone') return <Badge label="Not done" tone="bad" />;
  if (isOverdue(task, today)) return <Badge label={format.shortDay(task.dueDate)} tone="bad" />;
  if (mark === 'next') return <Badge label="Next" tone="highlight" />;
  if (mark === 'dueDate') return <Badge label={format.relativeDay(task.dueDate, today)} />;
  return <Icon name="chevron-right" tone="third" size={16} />;
}
