import type { ReactNode } from 'react';

import { Row } from '@/components/Row';
import type { TaskSummary } from '@/data/tasks/lists';

import { openTask } from './openTask';
import { TaskPlate } from './TaskPlate';

interface Props {
  task: TaskSummary;
  subtitle: string | null;
  badge?: ReactNode;
}

export function TaskRow({ task, subtitle, badge }: Props) {
  return (
    <Row
      leading={<TaskPlate task={task} />}
      title={task.title}
      subtitle={subtitle}
      trailing={badge}
      onPress={() => openTask(task.id)}
    />
  );
}
