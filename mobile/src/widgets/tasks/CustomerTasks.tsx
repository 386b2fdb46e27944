import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { readOpenTasksOf } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';

import { dueAndProgress } from './taskCaptions';
import { TaskRow } from './TaskRow';

export function CustomerTasks({ customerId }: { customerId: string }) {
  const today = useToday();
  const format = useFormat();
  const read = useRead(['openTasksOf', customerId], (db) => readOpenTasksOf(db, customerId));
  const tasks = read.data;

  return (
    <>
      <SectionHeading icon="clock" tone="waiting" title="Open tasks" detail={tasks?.length} />
      {read.error ? (
        <Banner
          tone="bad"
          icon="triangle-alert"
          message="The tasks could not be read"
          action={{ label: 'Try again', onPress: read.retry }}
        />
      ) : null}
      {tasks?.length === 0 && (
        <Card variant="recessed">
          <Text variant="caption" tone="second">
            No open tasks for this customer.
          </Text>
        </Card>
      )}
      {tasks && tasks.length > 0 && (
        <RowGroup>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} subtitle={dueAndProgress(task, today, format)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
