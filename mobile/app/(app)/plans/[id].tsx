import { PlanScreen } from '@/features/tasks/PlanScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function PlanRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <PlanScreen id={id} />;
}
