import { TasksScreen } from '@/features/tasks/TasksScreen';

export default function TasksRoute() {
  return <TasksScreen />;
}
