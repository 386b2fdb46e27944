import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { openNewTask } from '@/widgets/tasks/openNewTask';
import { openTask } from '@/widgets/tasks/openTask';
import { dueAndProgress } from '@/widgets/tasks/taskCaptions';

interface Props {
  customerId: string;
  tasks: TaskSummary[];
  onClose: () => void;
}

export function WhichTaskSheet({ customerId, tasks, onClose }: Props) {
  const today = useToday();
  const format = useFormat();

  const openTasks = tasks.map((task): MenuItem => ({
    icon: 'list-checks',
    label: task.title,
    description: dueAndProgress(task, today, format),
    onPress: () => openTask(task.id),
  }));
  const newTask: MenuItem = {
    icon: 'plus',
    label: 'New task',
    description: 'Record work that wasn’t planned',
    onPress: () => openNewTask(customerId),
  };

  return (
    <MenuSheet
      title={tasks.length > 0 ? 'Which task?' : 'No open tasks here'}
      items={[...openTasks, newTask]}
      onClose={onClose}
    />
  );
}
