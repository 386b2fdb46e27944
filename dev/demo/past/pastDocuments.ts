import { plusDays, type CalendarDate, type ErpCustomer } from '@vanround/domain';

import { DEPOT, type DemoRep } from '../companies';
import { buysOnAccount, CUSTOMER_ON_HOLD, CUSTOMERS } from '../customers';
import { calendar, momentOf } from './moments';
import { outcomeOf, type PastVisit } from './pastVisits';
import { inTurn } from '../inTurn';
import type { PastDocument } from './writeUp';

type Deal = Pick<PastDocument, 'type' | 'paymentMethod'>;

/** What comes of each kind of visit. The others end without a document. */
const DEALS: Record<string, Deal> = {
  'Deliver and collect payment': { type: 'receipt', paymentMethod: 'cash' },
  'Restock shelves': { type: 'invoice', paymentMethod: 'cash' },
  'Review the standing order': { type: 'order', paymentMethod: 'credit' },
  'Check chiller and take order': { type: 'invoice', paymentMethod: 'credit' },
  'Set up seasonal display': { type: 'delivery', paymentMethod: 'transfer' },
};

/** Quantities by product. */
const BASKETS: Record<string, string>[] = [
  { 'COF-101': '2', 'DRK-101': '3', 'DEL-101': '1.25', 'BAK-103': '2' },
  { 'DAI-101': '2', 'DAI-106': '3', 'PAN-114': '1', 'PAN-104': '6' },
  { 'DRK-106': '4', 'DRK-104': '2', 'SNK-102': '2', 'SNK-106': '1', 'COF-104': '4' },
  { 'COF-102': '3', 'DRK-112': '2', 'SUP-101': '1', 'SUP-102': '1' },
  { 'DEL-105': '2.14', 'DEL-102': '0.86', 'BAK-102': '5', 'PAN-106': '6', 'DRK-102': '2' },
];

export function salesMadeAt(visits: PastVisit[], today: CalendarDate): PastDocument[] {
  return visits.flatMap((visit, index) => {
    const customer = CUSTOMERS.find(({ id }) => id === visit.task.customerId);
    const deal = customer && dealAt(visit, customer);
    const isOfToday = visit.task.dueDate === today;
    return deal
      ? { ...deal, customer, isOfToday, at: visit.finishedAt, basket: inTurn(BASKETS, index) }
      : [];
  });
}

function dealAt(visit: PastVisit, customer: ErpCustomer): Deal | undefined {
  if (outcomeOf(visit).state !== 'done') return undefined;
  if (customer.id === CUSTOMER_ON_HOLD) return undefined;
  const deal = DEALS[visit.task.title];
  return deal && !buysOnAccount(customer) ? { ...deal, paymentMethod: 'cash' } : deal;
}

/** Last night's empties, spot count and requirement, and this morning's loading. */
export function vanPaperwork(rep: DemoRep, now: Date): PastDocument[] {
  const today = calendar.dateOf(now);
  const kegHolder = CUSTOMERS.find(
    (customer) => customer.userId === rep.id && customer.packagingBalance?.KEG,
  );
  const lastNight = (time: string) => momentOf(plusDays(today, -1), time, now);
  const load = { 'COF-101': '12', 'DRK-101': '24', 'DAI-101': '8', 'BAK-102': '10' };
  return [
    {
      type: 'packagingIn',
      at: lastNight('15:40'),
      customer: kegHolder,
      basket: { CRATE: '6', KEG: '2' },
    },
    { type: 'stockCount', at: lastNight('16:45'), basket: { 'COF-101': '8', 'DRK-101': '19' } },
    { type: 'requirement', at: lastNight('16:55'), otherWarehouseId: DEPOT.id, basket: load },
    {
      type: 'goodsReceipt',
      at: momentOf(today, '07:35', now),
      otherWarehouseId: DEPOT.id,
      basket: load,
    },
  ];
}
