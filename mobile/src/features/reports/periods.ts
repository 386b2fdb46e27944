import { plusDays, weekdayOf, type CalendarDate, type Format, type Period } from '@vanround/domain';

/** A new phone gets this many days of history, so cash can be worked back no further. */
const DAYS_OF_HISTORY = 90;

export function firstReportableDay(today: CalendarDate): CalendarDate {
  return plusDays(today, 1 - DAYS_OF_HISTORY);
}

export function nearestReportableDay(date: CalendarDate, today: CalendarDate): CalendarDate {
  const first = firstReportableDay(today);
  if (date < first) return first;
  return date > today ? today : date;
}

export function usualPeriods(today: CalendarDate): { label: string; value: Period }[] {
  const yesterday = plusDays(today, -1);
  const monday = plusDays(today, 1 - weekdayOf(today));
  return [
    { label: 'Today', value: { from: today, to: today } },
    { label: 'Yesterday', value: { from: yesterday, to: yesterday } },
    { label: 'This week', value: { from: monday, to: today } },
    { label: 'Last week', value: { from: plusDays(monday, -7), to: plusDays(monday, -1) } },
  ];
}

/** Moves one end. If that passes the other end, the period becomes that one day. */
export function withEnd(period: Period, end: keyof Period, date: CalendarDate): Period {
  const moved = { ...period, [end]: date };
  return moved.from <= moved.to ? moved : { from: date, to: date };
}

export function describePeriod({ from, to }: Period, today: CalendarDate, format: Format): string {
  if (from === to) return format.relativeDay(to, today);
  return `${format.dayAndMonth(from)} – ${format.dayAndMonth(to)}`;
}
