import { describeReason, isOverdue } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';
import { openTask } from '@/widgets/tasks/openTask';
import { stepProgress } from '@/widgets/tasks/taskCaptions';
import { TaskPlate } from '@/widgets/tasks/TaskPlate';

interface Props {
  task: TaskSummary;
  isNext?: boolean;
}

export function TaskCard({ task, isNext }: Props) {
  const street = task.customerAddress?.split(',')[0];
  const place = [task.customerName, street].filter(Boolean).join(' · ');

  return (
    <Card onPress={() => openTask(task.id)}>
      <View style={styles.line}>
        <TaskPlate task={task} size="card" />
        <View style={styles.fill}>
          {place ? (
            <Text variant="caption" tone="third" numberOfLines={1}>
              {place}
            </Text>
          ) : null}
          <Text variant="cardTitle" numberOfLines={3}>
            {task.title}
          </Text>
        </View>
        <StateBadge task={task} isNext={isNext} />
      </View>
      {task.state === 'notDone' && (
        <Text variant="caption" tone="second" numberOfLines={2}>
          {describeReason(task)}
        </Text>
      )}
      {task.state === 'open' && task.stepCount > 0 && (
        <View style={styles.line}>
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
        </View>
      )}
    </Card>
  );
}

function StateBadge({ task, isNext }: Props) {
  const today = useToday();
  const format = useFormat();

  if (task.state === 'done') return <Badge label="Done" tone="good" />;
  if (task.state === 'notDone') return <Badge label="Not done" tone="bad" />;
  if (isOverdue(task, today)) return <Badge label={format.shortDay(task.dueDate)} tone="bad" />;
  return isNext ? <Badge label="Next" tone="highlight" /> : null;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
