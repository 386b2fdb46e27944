import type { Format } from '@vanround/domain';

import { useSession } from './SessionProvider';

export function useFormat(): Format {
  return useSession().format;
}
