import { bookFeed, keepBooking } from '../erp/bookFeed';
import { connectOffice, type Office } from '../erp/office';
import {
  DEPOT,
  HARBOUR_REPS,
  HARBOUR_SETTINGS,
  NEW_COMPANY_REPS,
  NEW_COMPANY_SETTINGS,
  userOf,
  type DemoRep,
} from './companies';
import { CUSTOMERS } from './customers';
import { signInEarlierPhone } from './earlierPhone';
import { demoErpKey, NEW_COMPANY_REP, NORTH_REP } from './logins';
import { calendar, followUpsTo, outcomeOf, visitsToReport } from './pastVisits';
import { registerCompany } from './registerCompany';
import { overdueTask, scheduleOf } from './schedule';

interface DemoOptions {
  apiUrl: string;
  databaseUrl: string;
  now?: Date;
}

/**
 * Loads the demo through the backend's public API and starts the stand-in ERP. A later start only
 * brings the rounds up to date, so what was done in the app or pushed by hand stays.
 */
export async function loadDemo({ apiUrl, databaseUrl, now = new Date() }: DemoOptions) {
  const harbour = connectOffice(apiUrl, demoErpKey(NORTH_REP.companyCode));
  const newCompany = connectOffice(apiUrl, demoErpKey(NEW_COMPANY_REP.companyCode));

  await registerCompany(databaseUrl, NEW_COMPANY_REP.companyCode, NEW_COMPANY_SETTINGS);
  await newCompany.updateSettings(NEW_COMPANY_SETTINGS);
  await employ(newCompany, NEW_COMPANY_REPS);

  await registerCompany(databaseUrl, NORTH_REP.companyCode, HARBOUR_SETTINGS);
  const isFirstStart = (await harbour.readFeed()).length === 0;
  if (isFirstStart) await openForBusiness(harbour, now);
  for (const rep of HARBOUR_REPS) await planAndWorkRounds(apiUrl, harbour, rep, now);
  await bookFeed(harbour);

  const connectors = [keepBooking(harbour), keepBooking(newCompany)];
  return { stop: () => Promise.all(connectors.map((connector) => connector.stop())) };
}

function employ(office: Office, reps: DemoRep[]) {
  return office.pushAll({ warehouses: reps.map((rep) => rep.van), users: reps.map(userOf) });
}

async function openForBusiness(office: Office, now: Date) {
  await office.updateSettings(HARBOUR_SETTINGS);
  await employ(office, HARBOUR_REPS);
  await office.pushAll({
    warehouses: [DEPOT],
    customers: CUSTOMERS,
    tasks: [overdueTask(calendar.dateOf(now))],
  });
}

async function planAndWorkRounds(apiUrl: string, office: Office, rep: DemoRep, now: Date) {
  const schedule = scheduleOf(rep, calendar.dateOf(now));
  await office.pushAll({ plans: schedule.plans, tasks: schedule.tasks });

  const feed = await office.readFeed();
  const visits = visitsToReport(schedule, feed, now);
  const phone = await signInEarlierPhone(apiUrl, rep, feed.length);
  for (const visit of visits) {
    await phone.send('PATCH', `/tasks/${visit.task.id}`, outcomeOf(visit));
  }
  for (const followUp of followUpsTo(visits, now)) await phone.send('POST', '/tasks', followUp);
  await phone.signOut();
}
