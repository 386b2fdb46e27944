import { DocumentPreviewScreen } from '@/features/printPreview/DocumentPreviewScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function DocumentPreviewRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <DocumentPreviewScreen id={id} />;
}
