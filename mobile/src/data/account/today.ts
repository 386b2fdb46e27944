import { calendarIn, type CalendarDate } from '@vanround/domain';

import type { Db } from '@/db/database';

import { readAccount } from './reads';

/** The date in the company's time zone. */
export async function readToday(db: Db, now: Date): Promise<CalendarDate> {
  const { company } = await readAccount(db);
  return calendarIn(company.timeZone).dateOf(now);
}
