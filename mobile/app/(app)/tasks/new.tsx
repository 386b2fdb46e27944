import { NewTaskScreen } from '@/features/newTask/NewTaskScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function NewTaskRoute() {
  const { customerId, dueDate } = useRouteParams<{ customerId: string; dueDate: string }>();
  return <NewTaskScreen customerId={customerId} dueDate={dueDate} />;
}
