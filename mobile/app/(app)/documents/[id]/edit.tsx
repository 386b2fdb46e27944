import { EditorScreen } from '@/features/editor/EditorScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function EditorRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <EditorScreen id={id} />;
}
