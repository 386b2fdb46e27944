import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { openNewTask } from '@/widgets/tasks/openNewTask';
import { dueAndProgress } from '@/widgets/tasks/taskCaptions';
import { TaskRow } from '@/widgets/tasks/TaskRow';

export function OpenTasks({ customerId, tasks }: { customerId: string; tasks: TaskSummary[] }) {
  const today = useToday();
  const format = useFormat();

  return (
    <>
      <SectionHeading icon="clock" tone="waiting" title="Open tasks" detail={tasks.length} />
      <RowGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} subtitle={dueAndProgress(task, today, format)} />
        ))}
        <Row
          leading={<Plate icon="plus" />}
          title="New task"
          titleTone="action"
          onPress={() => openNewTask(customerId)}
        />
      </RowGroup>
    </>
  );
}
