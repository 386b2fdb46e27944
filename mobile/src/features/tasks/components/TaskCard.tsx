import { describeReason, isOverdue } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Delivery } from '@/data/tasks/delivery';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';
import { openTask } from '@/widgets/tasks/openTask';
import { stepProgress } from '@/widgets/tasks/taskCaptions';
import { TaskPlate } from '@/widgets/tasks/TaskPlate';

import { TaskBadge, type MarkedTask } from './TaskBadge';

const DELIVERY_MARKS = {
  waiting: { label: 'Waiting', icon: 'cloud-upload', tone: 'waiting' },
  sent: { label: 'Sent', icon: 'cloud-check', tone: 'third' },
  failed: { label: 'Not sent', icon: 'triangle-alert', tone: 'bad' },
} as const;

export function TaskCard({ task, mark }: MarkedTask) {
  const today = useToday();
  const isOpen = task.state === 'open';
  // The street gives way to a wide badge, and only matters for a stop that lies ahead.
  const showsStreet = isOpen && !isOverdue(task, today) && mark !== 'dueDate';
  const street = showsStreet && task.customerAddress?.split(',')[0];
  const place = [task.customerName, street].filter(Boolean).join(' · ');

  return (
    <Card onPress={() => openTask(task.id)}>
      <View style={styles.line}>
        <TaskPlate task={task} size="card" />
        <View style={styles.fill}>
          {place ? (
            <Text variant="caption" tone="third" numberOfLines={2}>
              {place}
            </Text>
          ) : null}
          <Text variant="cardTitle" numberOfLines={3}>
            {task.title}
          </Text>
        </View>
        <TaskBadge task={task} mark={mark} />
      </View>
      {(!isOpen || task.stepCount > 0 || task.delivery) && (
        <View style={styles.line}>
          {isOpen ? <Steps task={task} /> : <Outcome task={task} />}
          {task.delivery && <DeliveryMark delivery={task.delivery} />}
        </View>
      )}
    </Card>
  );
}

function Steps({ task }: { task: TaskSummary }) {
  if (task.stepCount === 0) return null;

  return (
    <>
      <View aria-hidden style={styles.fill}>
        <ProgressBar
          label="Steps"
          total={task.stepCount}
          parts={[{ value: task.stepsDone, tone: 'action' }]}
        />
      </View>
      <Text variant="caption" tone="third">
        {stepProgress(task)}
      </Text>
    </>
  );
}

function Outcome({ task }: { task: TaskSummary }) {
  const today = useToday();
  const { relativeDay, dateOf, time } = useFormat();
  const { finishedAt } = task;
  const when = finishedAt && `${relativeDay(dateOf(finishedAt), today)}, ${time(finishedAt)}`;

  return (
    <Text variant="caption" tone="second" numberOfLines={2} style={styles.fill}>
      {[when, describeReason(task)].filter(Boolean).join(' · ')}
    </Text>
  );
}

function DeliveryMark({ delivery }: { delivery: Delivery }) {
  const { label, icon, tone } = DELIVERY_MARKS[delivery];

  return (
    <View style={styles.delivery}>
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  delivery: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
