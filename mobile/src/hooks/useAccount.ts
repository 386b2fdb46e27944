import type { StoredAccount } from '@/data/account/tables';

import { useSession } from './SessionProvider';

export function useAccount(): StoredAccount {
  return useSession().account;
}
