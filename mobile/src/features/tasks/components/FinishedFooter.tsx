import { router } from 'expo-router';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Text } from '@/components/Text';
import type { TaskSummary } from '@/data/tasks/lists';
import { reopenTask } from '@/data/tasks/reopenTask';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { spacing } from '@/theme/metrics';
import { TaskPlate } from '@/widgets/tasks/TaskPlate';

interface Props {
  taskId: string;
  next: TaskSummary | null;
}

/** For a task finished today: the way on, and the way to take it back. */
export function FinishedFooter({ taskId, next }: Props) {
  const store = useStore();
  const reopen = useAction(async () => {
    const result = await reopenTask(store, taskId);
    if (result === 'saved') AccessibilityInfo.announceForAccessibility('Reopened');
  });

  return (
    <>
      {next && <NextTask task={next} />}
      <ButtonRow>
        <Button
          label="Reopen"
          variant="secondary"
          icon="rotate-ccw"
          grow={1}
          onPress={reopen.run}
        />
        {next ? (
          <Button
            label={next.planId ? 'Next stop' : 'Next task'}
            icon="arrow-right"
            grow={2}
            // Replacing keeps the list one Back away, however many stops follow.
            onPress={() => router.replace({ pathname: '/tasks/[id]', params: { id: next.id } })}
          />
        ) : (
          <Button label="Back to Home" grow={2} onPress={() => router.dismissTo('/')} />
        )}
      </ButtonRow>
    </>
  );
}

function NextTask({ task }: { task: TaskSummary }) {
  const caption = ['Next', task.customerName].filter(Boolean).join(' · ');

  return (
    <View accessible style={styles.next}>
      <TaskPlate task={task} />
      <View style={styles.texts}>
        <Text variant="caption" tone="third" numberOfLines={1}>
          {caption}
        </Text>
        <Text variant="rowTitle" numberOfLines={1}>
          {task.title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  next: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  texts: { flex: 1 },
});
