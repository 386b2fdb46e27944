import { DocumentScreen } from '@/features/documents/DocumentScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function DocumentRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <DocumentScreen id={id} />;
}
