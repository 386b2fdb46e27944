import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { WhenRead } from '@/widgets/WhenRead';

import { TaskView } from './components/TaskView';
import { useVisit } from './useVisit';

export function TaskScreen({ id }: { id: string }) {
  const read = useVisit(id);
  const visit = read.data;

  if (visit) return <TaskView key={visit.task.id} visit={visit} />;

  return (
    <Screen title="Task">
      <WhenRead read={read} subject="The task">
        <EmptyState
          icon="search-x"
          title="This task is not on your phone"
          message="The office may have deleted it or given it to someone else."
          action={{ label: 'See your tasks', onPress: () => router.dismissTo('/tasks') }}
        />
      </WhenRead>
    </Screen>
  );
}
