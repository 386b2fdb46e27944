import type { Office } from '../../erp/office';
import type { DemoRep } from '../companies';
import { signInEarlierPhone } from './earlierPhone';
import { calendar } from './moments';
import { cashEntriesAround } from './pastCash';
import { salesMadeAt, vanPaperwork } from './pastDocuments';
import { followUpsTo, outcomeOf, visitsToReport } from './pastVisits';
import { scheduleOf } from '../schedule';
import { writeUp } from './writeUp';

interface Options {
  apiUrl: string;
  office: Office;
  rep: DemoRep;
  now: Date;
  /** Trade moves stock and money, so it is made up only before anyone has used the demo. */
  withTrade: boolean;
}

/** Gives a rep their schedule, and reports the part of it that is behind them. */
export async function planAndWork({ apiUrl, office, rep, now, withTrade }: Options) {
  const today = calendar.dateOf(now);
  const schedule = scheduleOf(rep, today);
  await office.pushAll({ plans: schedule.plans, tasks: schedule.tasks });

  const feed = await office.readFeed();
  const visits = visitsToReport(schedule, feed, now);
  const phone = await signInEarlierPhone(apiUrl, rep, feed.length);
  for (const visit of visits) {
    await phone.send('PATCH', `/tasks/${visit.task.id}`, outcomeOf(visit));
  }
  for (const followUp of followUpsTo(visits, now)) await phone.send('POST', '/tasks', followUp);

  if (withTrade) {
    const documents = writeUp(
      [...salesMadeAt(visits, today), ...vanPaperwork(rep, now)],
      phone.seriesCode,
    );
    for (const document of documents) await phone.send('POST', '/documents', document);
    const entries = cashEntriesAround(documents, phone.seriesCode, now);
    for (const entry of entries) await phone.send('POST', '/cash', entry);
  }
  await phone.signOut();
}
