import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { readOpenTasksOf } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { ReadFailure } from '@/widgets/ReadFailure';
import { dueAndProgress } from '@/widgets/tasks/taskCaptions';
import { TaskRow } from '@/widgets/tasks/TaskRow';

import { openNewTask } from '../openNewTask';

export function OpenTasks({ customerId }: { customerId: string }) {
  const today = useToday();
  const format = useFormat();
  const read = useRead(['openTasksOf', customerId], (db) => readOpenTasksOf(db, customerId));

  if (read.error) return <ReadFailure read={read} subject="Open tasks" />;
  if (!read.data) return null;

  return (
    <>
      <SectionHeading icon="clock" tone="waiting" title="Open tasks" detail={read.data.length} />
      <RowGroup>
        {read.data.map((task) => (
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
