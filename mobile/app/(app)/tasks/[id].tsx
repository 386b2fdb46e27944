import { TaskScreen } from '@/features/tasks/TaskScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function TaskRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <TaskScreen id={id} />;
}
