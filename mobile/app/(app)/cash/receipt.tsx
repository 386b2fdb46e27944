import { NewEntryScreen } from '@/features/cash/NewEntryScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function NewReceiptRoute() {
  const { customerId, openItemId } = useRouteParams<{ customerId: string; openItemId: string }>();
  return <NewEntryScreen direction="in" customerId={customerId} openItemId={openItemId} />;
}
