import { isOverdue } from '@vanround/domain';

import { Plate } from '@/components/Plate';
import type { TaskSummary } from '@/data/tasks/lists';
import { useToday } from '@/hooks/useToday';

interface Props {
  task: TaskSummary;
  size?: 'row' | 'card';
}

/** Shows a task's state, or its stop number while it is simply waiting its turn. */
export function TaskPlate({ task, size }: Props) {
  const today = useToday();

  if (task.state === 'done') return <Plate icon="check" tone="good" size={size} />;
  if (task.state === 'notDone') return <Plate icon="x" tone="bad" size={size} />;
  if (isOverdue(task, today)) return <Plate icon="clock-alert" tone="bad" size={size} />;
  if (task.position === null) return <Plate icon="clock" tone="waiting" size={size} />;
  return <Plate text={task.position} tone="waiting" size={size} />;
}
