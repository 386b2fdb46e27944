import { SyncScreen } from '@/features/sync/SyncScreen';

export default function SyncRoute() {
  return <SyncScreen />;
}
