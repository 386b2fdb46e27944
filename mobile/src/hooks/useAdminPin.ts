import type { AdminPin } from '@/auth/adminPin';

import { useSession } from './SessionProvider';

export function useAdminPin(): AdminPin {
  return useSession().session.adminPin;
}
