import { CashEntryScreen } from '@/features/cash/CashEntryScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function CashEntryRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <CashEntryScreen id={id} />;
}
