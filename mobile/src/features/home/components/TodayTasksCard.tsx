import { agendaOf, dueTasksOf, tallyTasks, type TaskTally } from '@vanround/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { readTodaysTasks } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';
import { ReadFailure } from '@/widgets/ReadFailure';
import { TallyBar } from '@/widgets/tasks/TallyBar';
import { TaskRow } from '@/widgets/tasks/TaskRow';

function openTasks() {
  router.navigate('/tasks');
}

/** The day's progress and the first few things to do. */
export function TodayTasksCard() {
  const today = useToday();
  const format = useFormat();
  const rows = useIsShortScreen() ? 2 : 3;
  const read = useRead(['todaysTasks', today], (db) => readTodaysTasks(db, today, format));

  if (read.error) return <ReadFailure read={read} subject="Today’s tasks" />;
  if (!read.data) return null;

  const tally = tallyTasks(read.data);
  const agenda = agendaOf(read.data, today);
  const due = dueTasksOf(agenda);
  // Overdue tasks lead, but never push the next stop off the card.
  const overdue = agenda.overdue.slice(0, due.length > 0 ? rows - 1 : rows);

  return (
    <RowGroup header={<Heading tally={tally} />}>
      {overdue.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          subtitle={task.customerName}
          badge={<Badge label="Overdue" tone="bad" />}
        />
      ))}
      {due.slice(0, rows - overdue.length).map((task, index) => (
        <TaskRow
          key={task.id}
          task={task}
          subtitle={task.customerName}
          badge={index === 0 && <Badge label="Next" tone="highlight" />}
        />
      ))}
      {tally.all === 0 && (
        <Row
          leading={<Plate icon="calendar-check" tone="neutral" />}
          title="Nothing is planned for today"
          subtitle="See the rest of the week"
          onPress={openTasks}
        />
      )}
      {tally.all > 0 && tally.open === 0 && (
        <Row
          leading={<Plate icon="circle-check" tone="good" />}
          title="Today’s round is finished"
          subtitle="Look back over it, or see what is coming"
          onPress={openTasks}
        />
      )}
    </RowGroup>
  );
}

function Heading({ tally }: { tally: TaskTally }) {
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle">
          Today’s tasks
        </Text>
        {tally.all > 0 && (
          <Text variant="label">
            {tally.finished} of {tally.all} finished
          </Text>
        )}
      </View>
      {tally.all > 0 && <TallyBar tally={tally} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
