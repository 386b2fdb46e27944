import {
  sentDocumentSchema,
  type CalendarDate,
  type FeedItem,
  type SentDocument,
} from '@vanround/domain';

import { bookFeed, keepBooking } from '../erp/bookFeed';
import { connectOffice, type ErpData, type Office } from '../erp/office';
import { PACKAGINGS, PRODUCTS, promotionsAround, REBATE_RULES, vanStock } from './catalogue';
import {
  DEPOT,
  HARBOUR_REPS,
  HARBOUR_SETTINGS,
  NEW_COMPANY_REPS,
  NEW_COMPANY_SETTINGS,
  userOf,
} from './companies';
import { CUSTOMER_ON_HOLD, customersWithDebts } from './customers';
import { demoErpKey, NEW_COMPANY_REP, NORTH_REP } from './logins';
import { calendar } from './past/moments';
import { planAndWork } from './past/planAndWork';
import { registerCompany } from './registerCompany';
import { overdueTask } from './schedule';

const CASH_FLOAT = '150.00';
const LOADS_FOR_PAST_SALES = 14;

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
  const today = calendar.dateOf(now);
  const harbour = connectOffice(apiUrl, demoErpKey(NORTH_REP.companyCode));
  const newCompany = connectOffice(apiUrl, demoErpKey(NEW_COMPANY_REP.companyCode));

  await registerCompany(databaseUrl, NEW_COMPANY_REP.companyCode, NEW_COMPANY_SETTINGS);
  await newCompany.updateSettings(NEW_COMPANY_SETTINGS);
  await newCompany.pushAll({
    warehouses: NEW_COMPANY_REPS.map((rep) => rep.van),
    users: NEW_COMPANY_REPS.map(userOf),
  });

  await registerCompany(databaseUrl, NORTH_REP.companyCode, HARBOUR_SETTINGS);
  const isFirstStart = (await harbour.readFeed()).length === 0;
  if (isFirstStart) await openForBusiness(harbour, today);
  for (const rep of HARBOUR_REPS) {
    await planAndWork({ apiUrl, office: harbour, rep, now, withTrade: isFirstStart });
  }
  await bookFeed(harbour, findObjection);
  // The vans have been refilled since those sales, and the older invoices paid.
  if (isFirstStart) await harbour.pushAll(figuresOn(today, await readDocuments(harbour)));

  const connectors = [harbour, newCompany].map((office) => keepBooking(office, findObjection));
  return { stop: () => Promise.all(connectors.map((connector) => connector.stop())) };
}

function findObjection({ kind, body }: FeedItem): string | null {
  const isHeld =
    kind === 'document' && body.type === 'order' && body.customerId === CUSTOMER_ON_HOLD;
  return isHeld ? 'The account is on hold until its overdue invoices are paid.' : null;
}

async function readDocuments(office: Office): Promise<SentDocument[]> {
  const items = (await office.readFeed()).filter((item) => item.kind === 'document');
  return items.map((item) => sentDocumentSchema.parse(item.body));
}

function figuresOn(today: CalendarDate, documents: SentDocument[], vanLoads = 1): ErpData {
  return {
    customers: customersWithDebts(today, documents),
    stock: HARBOUR_REPS.flatMap((rep) => vanStock(rep.van.id, vanLoads)),
  };
}

async function openForBusiness(office: Office, today: CalendarDate) {
  await office.updateSettings(HARBOUR_SETTINGS);
  await office.pushAll({
    ...figuresOn(today, [], LOADS_FOR_PAST_SALES),
    warehouses: [DEPOT, ...HARBOUR_REPS.map((rep) => rep.van)],
    users: HARBOUR_REPS.map((rep) => ({ ...userOf(rep), cashOnHand: CASH_FLOAT })),
    packagings: PACKAGINGS,
    products: PRODUCTS,
    'rebate-rules': REBATE_RULES,
    promotions: promotionsAround(today),
    tasks: [overdueTask(today)],
  });
}
