import type { Office } from '../erp/office';
import type { DemoRep } from './companies';
import { signInEarlierPhone } from './earlierPhone';
import { documentsMadeAt } from './pastDocuments';
import { calendar, followUpsTo, outcomeOf, visitsToReport } from './pastVisits';
import { scheduleOf } from './schedule';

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
  const schedule = scheduleOf(rep, calendar.dateOf(now));
  await office.pushAll({ plans: schedule.plans, tasks: schedule.tasks });

  const feed = await office.readFeed();
  const visits = visitsToReport(schedule, feed, now);
  const phone = await signInEarlierPhone(apiUrl, rep, feed.length);
  for (const visit of visits) {
    await phone.send('PATCH', `/tasks/${visit.task.id}`, outcomeOf(visit));
  }
  for (const followUp of followUpsTo(visits, now)) await phone.send('POST', '/tasks', followUp);

  if (withTrade) {
    const documents = documentsMadeAt(visits, rep, phone.seriesCode);
    for (const document of documents) await phone.send('POST', '/documents', document);
  }
  await phone.signOut();
}
