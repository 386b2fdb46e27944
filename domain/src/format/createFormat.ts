import { calendarIn, plusDays, type CalendarDate } from '../calendar';
import type { CompanySettings } from '../contracts';
import type { Decimal } from '../money';

const A_SUNDAY = '2023-12-31';

export type Format = ReturnType<typeof createFormat>;

/** Money, numbers and dates as the company writes them, for screens and printouts alike. */
export function createFormat({
  locale,
  currency,
  timeZone,
}: Pick<CompanySettings, 'locale' | 'currency' | 'timeZone'>) {
  const { dateOf, startOf } = calendarIn(timeZone);
  const clock = new Intl.DateTimeFormat(locale, { timeZone, hour: '2-digit', minute: '2-digit' });

  // Stored figures have at most 15 digits, which a float shows exactly.
  function numberFormat(options: Intl.NumberFormatOptions) {
    const formatter = new Intl.NumberFormat(locale, options);
    return (value: Decimal | number) => formatter.format(Number(value));
  }

  function dateFormat(options: Intl.DateTimeFormatOptions) {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (date: CalendarDate) => formatter.format(new Date(date));
  }

  const number = numberFormat({ maximumFractionDigits: 4 });
  const weight = numberFormat({ minimumFractionDigits: 3, maximumFractionDigits: 3 });
  const dayAndMonth = dateFormat({ day: 'numeric', month: 'short' });
  const dayAndLongMonth = dateFormat({ day: 'numeric', month: 'long' });
  const weekday = dateFormat({ weekday: 'long' });
  const shortWeekday = dateFormat({ weekday: 'short' });
  const shortDay = (date: CalendarDate) => `${shortWeekday(date)} ${dayAndMonth(date)}`;

  function relativeDay(date: CalendarDate, today: CalendarDate): string {
    if (date === today) return 'Today';
    if (date === plusDays(today, 1)) return 'Tomorrow';
    if (date === plusDays(today, -1)) return 'Yesterday';
    return shortDay(date);
  }

  return {
    /** €1,500.00 */
    money: numberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    }),
    /** 1,240 */
    number,
    /** 1.250 */
    weight,
    /** 12, or 1.250 kg for a weighted product */
    quantity: (qty: Decimal, { weighted, unit }: { weighted: boolean; unit: string }) =>
      weighted ? `${weight(qty)} ${unit}` : number(qty),
    /** 13.5% */
    percent: (percent: Decimal) => `${number(percent)}%`,
    /** 09:42 */
    time: (instant: Date | string) => clock.format(new Date(instant)),
    /** The company's date at that instant, for the formats below. */
    dateOf,
    /** The instant at which that date begins for the company. */
    startOf,
    /** 7 Jan */
    dayAndMonth,
    /** Thu 7 Jan */
    shortDay,
    /** Thursday 7 January */
    longDay: (date: CalendarDate) => `${weekday(date)} ${dayAndLongMonth(date)}`,
    /** Today, Tomorrow, Yesterday or Thu 7 Jan */
    relativeDay,
    /** 7 Jan 2027 */
    fullDate: dateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** January 2027 */
    monthAndYear: dateFormat({ month: 'long', year: 'numeric' }),
    /** Thu */
    shortWeekday,
    /** Thursday, for route day 4 */
    routeDay: (day: number) => weekday(plusDays(A_SUNDAY, day)),
    /** Thu, for route day 4 */
    shortRouteDay: (day: number) => shortWeekday(plusDays(A_SUNDAY, day)),
  };
}
