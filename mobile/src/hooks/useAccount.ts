import type { Account } from '@vanround/domain';

import { useSession } from './SessionProvider';

export function useAccount(): Account {
  return useSession().account;
}
