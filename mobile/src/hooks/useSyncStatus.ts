import type { SyncStatus } from '@/sync/status';

import { useObservable } from './useObservable';
import { useSync } from './useSync';

export function useSyncStatus(): SyncStatus {
  return useObservable(useSync().status);
}
