import {
  createFormat,
  plusDays,
  weekdayOf,
  type CalendarDate,
  type ErpPlan,
  type ErpTask,
} from '@vanround/domain';

import { HARBOUR_SETTINGS, type DemoRep } from './companies';
import { CUSTOMERS } from './customers';
import { inTurn } from './inTurn';
import { VISITS } from './visits';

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

export function customersOnRoute(rep: DemoRep, date: CalendarDate) {
  return CUSTOMERS.filter(
    (customer) => customer.userId === rep.id && customer.routeDay === weekdayOf(date),
  );
}

/** The day's own customers, then a second call on those who were seen earlier in the week. */
export function roundOn(date: CalendarDate, rep: DemoRep): Round {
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
