import { calendarIn, plusDays, type CalendarDate } from '@vanround/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Clock } from '@/devices/types';

/** The current date in a time zone. It changes at that zone's midnight. */
export function useDateIn(timeZone: string, clock: Clock): CalendarDate {
  const calendar = calendarIn(timeZone);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelTimer = () => {};

      function checkAndWaitForMidnight() {
        onChange();
        const now = clock.now();
        const midnight = calendar.startOf(plusDays(calendar.dateOf(now), 1));
        cancelTimer();
        cancelTimer = clock.after(midnight.getTime() - now.getTime(), checkAndWaitForMidnight);
      }

      checkAndWaitForMidnight();
      // A timer doesn't count the time that the app spends suspended.
      const subscription = AppState.addEventListener('change', checkAndWaitForMidnight);
      return () => {
        cancelTimer();
        subscription.remove();
      };
    },
    [calendar, clock],
  );

  return useSyncExternalStore(subscribe, () => calendar.dateOf(clock.now()));
}
