import { dateField, distinct, type CalendarDate } from '@vanround/domain';

import { BadCell } from './problems';
import type { Notation } from './types';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');

/** With a zone, only midnight is sure to fall on the day that it names. */
const TIME_OF_DAY =
  /[T ](\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?|00:00(:00(\.0+)?)?(Z|[+-][\d:]+))$/i;

const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/;
const COMPACT = /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/;
const DAY_AND_NAME = /^(?<day>\d\d?)\.?[ /-](?<month>[a-z]+)\.?,?[ /-](?<year>\d{4}|\d\d)$/i;
const NAME_AND_DAY = /^(?<month>[a-z]+)\.? (?<day>\d\d?),? (?<year>\d{4})$/i;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;

/** Counts from 1, and gives 0 for no match. Three letters are enough. */
function placeAmong(names: string[], word: string): number {
  return word.length < 3 ? 0 : names.findIndex((name) => name.startsWith(word.toLowerCase())) + 1;
}

function dateFrom({
  year = '',
  month = '',
  day = '',
}: Record<string, string | undefined>): CalendarDate | null {
  const monthNumber = String(placeAmong(MONTHS, month) || month);
  const date = `${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateField.safeParse(date).success ? date : null;
}

function possibleDates(written: string, { dateOrder }: Notation): (CalendarDate | null)[] {
  for (const form of [YEAR_FIRST, COMPACT, DAY_AND_NAME, NAME_AND_DAY]) {
    const parts = form.exec(written)?.groups;
    if (parts) return [dateFrom(parts)];
  }

  const [, first, separator, second, year] = YEAR_LAST.exec(written) ?? [];
  const dmy = dateFrom({ day: first, month: second, year });
  const mdy = dateFrom({ month: first, day: second, year });
  if (dateOrder) return [{ dmy, mdy }[dateOrder]];
  // Where dates are written with points, the day comes first.
  return separator === '.' ? [dmy] : [dmy, mdy];
}

export function readDate(text: string, notation: Notation): CalendarDate | BadCell {
  if (/^\d{5}$/.test(text)) {
    return new BadCell(text, "looks like a spreadsheet's day number. Format the column as dates");
  }

  const [date, other] = distinct(possibleDates(text.replace(TIME_OF_DAY, ''), notation));
  if (!date) return new BadCell(text, 'is not a date. Write it like 2027-01-31');
  if (!other) return date;
  return new BadCell(
    text,
    `could be ${date} or ${other}. Say which with --date-order dmy or --date-order mdy`,
  );
}

export function readWeekday(text: string): number | BadCell {
  const day = /^0?[1-7]([.,]0+)?$/.test(text)
    ? parseInt(text)
    : placeAmong(WEEKDAYS, text.replace(/\.$/, ''));
  return (
    day ||
    new BadCell(text, 'is not a weekday. Write its English name, or 1 (Monday) to 7 (Sunday)')
  );
}
