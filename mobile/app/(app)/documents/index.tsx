import { DocumentsScreen } from '@/features/documents/DocumentsScreen';

export default function DocumentsRoute() {
  return <DocumentsScreen />;
}
