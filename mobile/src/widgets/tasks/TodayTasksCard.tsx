import { agendaOf, dueTasksOf, tallyTasks, type TaskTally } from '@vanround/domain';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { readTodaysTasks } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';

import { TallyBar } from './TallyBar';
import { TaskRow } from './TaskRow';

const ROWS = 3;

function openTasks() {
  router.navigate('/tasks');
}

/** The day's progress and the first few things to do. */
export function TodayTasksCard() {
  const today = useToday();
  const format = useFormat();
  const read = useRead(['todaysTasks', today], (db) => readTodaysTasks(db, today, format));

  if (read.error) {
    return (
      <Banner
        tone="bad"
        icon="triangle-alert"
        message="Today’s tasks could not be read"
        action={{ label: 'Try again', onPress: read.retry }}
      />
    );
  }
  if (!read.data) return null;

  const tally = tallyTasks(read.data);
  const agenda = agendaOf(read.data, today);
  const due = dueTasksOf(agenda);
  // Overdue tasks lead, but never push the next stop off the card.
  const overdue = agenda.overdue.slice(0, due.length > 0 ? ROWS - 1 : ROWS);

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
      {due.slice(0, ROWS - overdue.length).map((task, index) => (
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
