import {
  createFormat,
  plusDays,
  weekdayOf,
  weekOf,
  type CalendarDate,
  type ErpPlan,
  type ErpTask,
} from '@vanround/domain';

import { HARBOUR_SETTINGS, type DemoRep } from './companies';
import { CUSTOMERS } from './customers';
import { NORTH_REP } from './logins';
import { DEBT_VISIT, inTurn, VAN_CHECK, VISITS } from './visits';

const FRIDAY = 5;
const DAYS_TO_SECOND_CALL = 3;

const PLAN_NOTES = [
  'Mention the juice offer at every stop. Be back at the depot by 17:00 to hand in cash.',
  'The depot is short of crates. Bring back every empty that you can.',
  'Call on kitchens before 11:30 or after 14:30, outside the lunch rush.',
];

export interface Round {
  plan: ErpPlan;
  stops: ErpTask[];
}

function threeWeeksAround(today: CalendarDate): CalendarDate[] {
  return [-7, 0, 7].flatMap((days) => weekOf(plusDays(today, days)));
}

function customersOnRoute(rep: DemoRep, date: CalendarDate) {
  return CUSTOMERS.filter(
    (customer) => customer.userId === rep.id && customer.routeDay === weekdayOf(date),
  );
}

/** The day's own customers, then a second call on those who were seen earlier in the week. */
function roundOn(date: CalendarDate, rep: DemoRep): Round {
  const weekday = weekdayOf(date);
  const plan = {
    id: `${rep.id}-${date}`,
    userId: rep.id,
    name: `${createFormat(HARBOUR_SETTINGS).routeDay(weekday)} round, ${rep.area}`,
    note: inTurn(PLAN_NOTES, weekday - 1),
    startDate: date,
    endDate: date,
  };
  const customers = [
    ...customersOnRoute(rep, date),
    ...customersOnRoute(rep, plusDays(date, -DAYS_TO_SECOND_CALL)),
  ];
  const stops = customers.map((customer, index) => ({
    ...inTurn(VISITS, index),
    id: `${plan.id}-${customer.id}`,
    userId: rep.id,
    customerId: customer.id,
    planId: plan.id,
    position: index + 1,
    dueDate: date,
  }));
  return { plan, stops };
}

/** A round for each day of last week, this week and next. Ids follow from the date. */
export function roundsOf(rep: DemoRep, today: CalendarDate): Round[] {
  return threeWeeksAround(today).map((date) => roundOn(date, rep));
}

export function vanChecksOf(rep: DemoRep, today: CalendarDate): ErpTask[] {
  return threeWeeksAround(today)
    .filter((date) => weekdayOf(date) === FRIDAY)
    .map((dueDate) => ({ ...VAN_CHECK, id: `${rep.id}-${dueDate}-van`, userId: rep.id, dueDate }));
}

/** A visit that the rep hasn't got round to. */
export function overdueTask(today: CalendarDate): ErpTask {
  return {
    ...DEBT_VISIT,
    id: 'debt-C1012',
    userId: NORTH_REP.username,
    customerId: 'C1012',
    dueDate: plusDays(today, -2),
  };
}
