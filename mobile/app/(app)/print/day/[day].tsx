import { DayPreviewScreen } from '@/features/reports/DayPreviewScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function DayPreviewRoute() {
  const { day } = useRouteParams<{ day: string }>();
  return <DayPreviewScreen askedDay={day} />;
}
