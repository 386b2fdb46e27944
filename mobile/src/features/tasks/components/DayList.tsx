import {
  agendaOf,
  isNextStop,
  tallyTasks,
  TASK_STATE_LABELS,
  type CalendarDate,
} from '@vanround/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import type { TaskSummary } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useSync } from '@/hooks/useSync';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';

import { agendaSections, type StateFilter } from '../agendaSections';
import { TaskCard } from './TaskCard';

const FILTERS: StateFilter[] = ['all', 'open', 'done', 'notDone'];
const FILTER_LABELS = { all: 'All', ...TASK_STATE_LABELS };

const NO_MATCH_TITLES = {
  open: 'Nothing is left open',
  done: 'Nothing is marked done',
  notDone: 'Nothing is marked not done',
};

interface Props {
  day: CalendarDate;
  tasks: TaskSummary[];
  onShowDay: (day: CalendarDate) => void;
}

export function DayList({ day, tasks, onShowDay }: Props) {
  const today = useToday();
  const format = useFormat();
  const { syncNow } = useSync();
  const [filter, setFilter] = useState<StateFilter>('all');
  const agenda = agendaOf(tasks, day);
  const tally = tallyTasks(tasks);

  const header = (
    <>
      {day !== today && (
        <View style={styles.otherDay}>
          <Text role="heading" variant="cardTitle" style={styles.dayName}>
            {format.longDay(day)}
          </Text>
          <PillButton label="Back to today" onPress={() => onShowDay(today)} />
        </View>
      )}
      {tally.all > 0 && (
        <FilterChips
          options={FILTERS.map((value) => ({
            value,
            label: FILTER_LABELS[value],
            count: tally[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  const empty =
    filter === 'all' || tally.all === 0 ? (
      <EmptyState
        icon="calendar-check"
        title={day === today ? 'No tasks today' : 'No tasks on this day'}
        message="Pick another day, or pull down to get the latest from the office."
      />
    ) : (
      <EmptyState
        icon="list-checks"
        title={NO_MATCH_TITLES[filter]}
        message="Show all to see the rest of this day’s tasks."
        action={{ label: 'Show all', onPress: () => setFilter('all') }}
      />
    );

  return (
    <CardList
      key={day}
      sections={agendaSections(agenda, filter)}
      keyOf={(task) => task.id}
      renderItem={(task) => (
        <TaskCard
          task={task}
          mark={day === today && isNextStop(task, agenda) ? 'next' : undefined}
        />
      )}
      header={header}
      empty={empty}
      onRefresh={syncNow}
    />
  );
}

const styles = StyleSheet.create({
  otherDay: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dayName: { flex: 1 },
});
