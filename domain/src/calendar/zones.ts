import { memoize } from '../memoize';
import type { CalendarDate } from './dates';

const QUARTER_HOUR = 15 * 60_000;
const DAY = 24 * 60 * 60_000;

/** Days and hours as they are in the company's time zone. */
export interface ZoneCalendar {
  dateOf(instant: Date | string): CalendarDate;
  hourOf(instant: Date): number;
  startOf(date: CalendarDate): Date;
}

// Making an Intl formatter is slow, so each zone gets one.
export const calendarIn = memoize(createCalendar);

function createCalendar(timeZone: string): ZoneCalendar {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
    hour: '2-digit',
    hourCycle: 'h23',
  });

  function wallClock(instant: Date | string | number) {
    const [day, month, year, hour] = formatter.format(new Date(instant)).split(/\D+/);
    return { date: `${year}-${month}-${day}`, hour: Number(hour) };
  }

  // Searched for rather than worked out from an offset: where summer time begins at midnight, the
  // day starts at 01:00. Every zone's offset is a whole number of quarter hours.
  function startOf(date: CalendarDate): Date {
    let before = (Date.parse(date) - DAY) / QUARTER_HOUR;
    let within = (Date.parse(date) + DAY) / QUARTER_HOUR;
    while (within - before > 1) {
      const middle = Math.floor((before + within) / 2);
      if (wallClock(middle * QUARTER_HOUR).date < date) before = middle;
      else within = middle;
    }
    return new Date(within * QUARTER_HOUR);
  }

  return {
    dateOf: (instant) => wallClock(instant).date,
    hourOf: (instant) => wallClock(instant).hour,
    startOf,
  };
}
