import type { Store } from '@/data/store';

import { useSession } from './SessionProvider';

export function useStore(): Store {
  return useSession().session.store;
}
