import { calendarIn } from '@vanround/domain';
import { useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useDevices } from '@/hooks/useDevices';
import { useSync } from '@/hooks/useSync';

function greetingAt(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Looks at the clock again on every sync, which includes each return to the app. */
export function useGreeting(): string {
  const { clock } = useDevices();
  const { timeZone } = useAccount().company;
  const calendar = calendarIn(timeZone);

  return useSyncExternalStore(useSync().status.subscribe, () =>
    greetingAt(calendar.hourOf(clock.now())),
  );
}
