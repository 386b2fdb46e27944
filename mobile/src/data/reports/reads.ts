import {
  plusDays,
  settlementListOf,
  type CalendarDate,
  type DayReport,
  type Period,
  type ReportedTask,
  type SettlementList,
  type ZoneCalendar,
} from '@vanround/domain';

import { readCashOnHand } from '@/data/account/reads';
import { readCashBook } from '@/data/cash/cashBook';
import { readDocumentsOfDay, readNotFiscalisedUpTo } from '@/data/documents/lists';
import { readTodaysTasks } from '@/data/tasks/lists';
import type { Db } from '@/db/database';

/** Not today: a phone with a wrong clock may have dated something later. */
const LAST_POSSIBLE_DAY = '2999-12-31';

export function readSettlementList(
  db: Db,
  choice: Period & { customerId: string | null },
): Promise<SettlementList> {
  return db.together(async (tx) => {
    const book = await readCashBook(tx, { days: [choice.from, LAST_POSSIBLE_DAY] });
    return settlementListOf(choice, book.reverse(), await readCashOnHand(tx));
  });
}

function asItStoodAt(end: Date, task: ReportedTask): ReportedTask {
  if (task.finishedAt === null || new Date(task.finishedAt) < end) return task;
  return { ...task, state: 'open', reason: null, reasonDetails: null, finishedAt: null };
}

export function readDayReport(
  db: Db,
  day: CalendarDate,
  calendar: Pick<ZoneCalendar, 'startOf'>,
): Promise<DayReport> {
  const end = calendar.startOf(plusDays(day, 1));

  return db.together(async (tx) => ({
    day,
    tasks: (await readTodaysTasks(tx, day, calendar)).map((task) => asItStoodAt(end, task)),
    documents: (await readDocumentsOfDay(tx, day)).reverse(),
    notFiscalised: (await readNotFiscalisedUpTo(tx, day)).reverse(),
    cash: await readSettlementList(tx, { from: day, to: day, customerId: null }),
  }));
}
