import {
  plusDays,
  weekdayOf,
  weekOf,
  type CalendarDate,
  type ErpPlan,
  type ErpTask,
} from '@vanround/domain';

import type { DemoRep } from './companies';
import { LATE_PAYER } from './customers';
import { NORTH_REP } from './logins';
import { customersOnRoute, roundOn, type Round } from './rounds';
import { inTurn } from './inTurn';
import { CHORES, DEBT_VISIT, LAUNCH_VISIT } from './visits';

export interface Schedule {
  plans: ErpPlan[];
  tasks: ErpTask[];
  todaysStops: ErpTask[];
}

/** A rep's work for last week, this week and next. Ids follow from the dates. */
export function scheduleOf(rep: DemoRep, today: CalendarDate): Schedule {
  const days = [-7, 0, 7].flatMap((offset) => weekOf(plusDays(today, offset)));
  const mondays = days.filter((date) => weekdayOf(date) === 1);
  const rounds = [
    ...days.map((date) => roundOn(date, rep)),
    ...mondays.map((monday) => launchWeekFrom(monday, rep)),
  ];
  return {
    plans: rounds.map((round) => round.plan),
    tasks: [...rounds.flatMap((round) => round.stops), ...days.map((date) => choreOn(date, rep))],
    todaysStops: roundOn(today, rep).stops,
  };
}

/** A plan that spans the week, with one call on each day's route. */
function launchWeekFrom(monday: CalendarDate, rep: DemoRep): Round {
  const plan = {
    id: `${rep.id}-${monday}-launch`,
    userId: rep.id,
    name: 'Week of cheese tastings',
    note: 'One tasting a day, after your round. The dairy wants to hear what people say, so take notes.',
    startDate: monday,
    endDate: plusDays(monday, 6),
  };
  const stops = weekOf(monday).map((dueDate, index) => ({
    ...LAUNCH_VISIT,
    id: `${rep.id}-${dueDate}-launch`,
    userId: rep.id,
    customerId: inTurn(customersOnRoute(rep, dueDate), new Date(dueDate).getUTCDate()).id,
    planId: plan.id,
    position: index + 1,
    dueDate,
  }));
  return { plan, stops };
}

function choreOn(dueDate: CalendarDate, rep: DemoRep): ErpTask {
  const chore = inTurn(CHORES, weekdayOf(dueDate) - 1);
  return { ...chore, id: `${rep.id}-${dueDate}-chore`, userId: rep.id, dueDate };
}

/** A visit that the rep hasn't got round to. */
export function overdueTask(today: CalendarDate): ErpTask {
  return {
    ...DEBT_VISIT,
    id: `debt-${LATE_PAYER}`,
    userId: NORTH_REP.username,
    customerId: LATE_PAYER,
    dueDate: plusDays(today, -2),
  };
}
