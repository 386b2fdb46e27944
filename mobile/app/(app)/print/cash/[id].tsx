import { CashPreviewScreen } from '@/features/printPreview/CashPreviewScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function CashPreviewRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <CashPreviewScreen id={id} />;
}
