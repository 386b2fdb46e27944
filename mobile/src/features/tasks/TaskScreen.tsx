import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';

import { TaskView } from './components/TaskView';
import { useVisit } from './useVisit';

export function TaskScreen({ id }: { id: string }) {
  const { data: visit, error, retry } = useVisit(id);

  function renderState() {
    if (error) return <ErrorState title="The task could not be read" onRetry={retry} />;
    if (visit === undefined) return <LoadingState label="Loading the task" />;
    return (
      <EmptyState
        icon="search-x"
        title="This task is not on your phone"
        message="The office may have deleted it or given it to someone else."
        action={{ label: 'See your tasks', onPress: () => router.dismissTo('/tasks') }}
      />
    );
  }

  if (!visit) return <Screen title="Task">{renderState()}</Screen>;
  return <TaskView key={visit.task.id} visit={visit} />;
}
