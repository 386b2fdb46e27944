import { TaskSearchScreen } from '@/features/tasks/TaskSearchScreen';

export default function TaskSearchRoute() {
  return <TaskSearchScreen />;
}
