import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** A day with no time and no zone, as `2027-01-31`. Two of them compare as strings. */
export type CalendarDate = string;

/** Midnight of that day in this device's own zone, which is what date pickers work in. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function fromLocalDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return fromLocalDate(addDays(toLocalDate(date), days));
}

/** 1 is Monday and 7 is Sunday, as for route days. */
export function weekdayOf(date: CalendarDate): number {
  return getISODay(toLocalDate(date));
}

/** Monday to Sunday of the week that holds the date. */
export function weekOf(date: CalendarDate): CalendarDate[] {
  const monday = plusDays(date, 1 - weekdayOf(date));
  return Array.from({ length: 7 }, (_, offset) => plusDays(monday, offset));
}

export function nextRouteDate(after: CalendarDate, routeDay: number): CalendarDate {
  const daysAhead = routeDay - weekdayOf(after);
  return plusDays(after, daysAhead > 0 ? daysAhead : daysAhead + 7);
}
