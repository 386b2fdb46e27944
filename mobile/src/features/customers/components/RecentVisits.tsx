import { describeReason } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';
import { openTask } from '@/widgets/tasks/openTask';
import { TaskPlate } from '@/widgets/tasks/TaskPlate';

export function RecentVisits({ visits }: { visits: TaskSummary[] }) {
  if (visits.length === 0) return null;

  return (
    <>
      <SectionHeading icon="calendar-check" title="Recent visits" />
      {visits.map((visit) => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
    </>
  );
}

function VisitCard({ visit }: { visit: TaskSummary }) {
  const today = useToday();
  const format = useFormat();
  const day = visit.finishedAt ? format.dateOf(visit.finishedAt) : visit.dueDate;
  const isDone = visit.state === 'done';

  return (
    <Card variant="outlined" onPress={() => openTask(visit.id)}>
      <View style={styles.summary}>
        <TaskPlate task={visit} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{visit.title}</Text>
          <Text variant="caption" tone="third" numberOfLines={3}>
            {format.relativeDay(day, today)}
            {!isDone && ` · ${describeReason(visit)}`}
          </Text>
        </View>
        {isDone ? <Badge label="Done" tone="good" /> : <Badge label="Not done" tone="bad" />}
      </View>
      {visit.notes ? (
        <Card variant="recessed">
          <Text variant="caption" tone="second" numberOfLines={4}>
            {visit.notes}
          </Text>
        </Card>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
