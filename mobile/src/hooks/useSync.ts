import type { Sync } from '@/sync/sync';

import { useSession } from './SessionProvider';

export function useSync(): Sync {
  return useSession().session.sync;
}
