import { TASK_STATE_LABELS, type TaskState, type TaskTally } from '@vanround/domain';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';

import { TallyBar } from './TallyBar';

const STATES_IN_BAR_ORDER: TaskState[] = ['done', 'notDone', 'open'];

export function TallyCard({ tally }: { tally: TaskTally }) {
  const styles = useStyles();

  return (
    <Card>
      <View aria-hidden style={styles.legend}>
        {STATES_IN_BAR_ORDER.map((state) => (
          <View key={state} style={styles.entry}>
            <View style={styles.name}>
              <View style={[styles.dot, styles[state]]} />
              <Text variant="overline" tone="third">
                {TASK_STATE_LABELS[state]}
              </Text>
            </View>
            <Text variant="figure">{tally[state]}</Text>
          </View>
        ))}
      </View>
      <TallyBar tally={tally} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  entry: { flexGrow: 1, minWidth: '30%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round },
  done: { backgroundColor: colors.text.good },
  notDone: { backgroundColor: colors.text.bad },
  open: { backgroundColor: colors.border },
}));
