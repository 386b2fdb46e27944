import { calendarIn, type CalendarDate } from '@vanround/domain';

import { HARBOUR_SETTINGS } from '../companies';

/** The last thing that the demo makes up for today happens by then. */
const MID_MORNING = '09:40';

export const calendar = calendarIn(HARBOUR_SETTINGS.timeZone);

const sinceMidnight = (time: string) => Date.parse(`1970-01-01T${time}Z`);

/** A time such as `08:30` on that day. Before mid-morning, today is squeezed into the hours so far. */
export function momentOf(date: CalendarDate, time: string, now: Date): Date {
  const midnight = calendar.startOf(date).getTime();
  const pace = Math.min(1, (now.getTime() - midnight) / sinceMidnight(MID_MORNING));
  return new Date(midnight + sinceMidnight(time) * pace);
}

/** Goes back no further than midnight. */
export function earlierThatDay(instant: Date, minutes: number): Date {
  const midnight = calendar.startOf(calendar.dateOf(instant)).getTime();
  return new Date(Math.max(midnight, instant.getTime() - minutes * 60_000));
}
