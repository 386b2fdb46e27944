import type { CalendarDate } from '@vanround/domain';

import { useSession } from './SessionProvider';

/** The date in the company's time zone. It rolls over while the app is open. */
export function useToday(): CalendarDate {
  return useSession().today;
}
