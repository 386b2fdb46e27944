import {
  DOCUMENT_TYPES,
  documentNumber,
  dueDateOf,
  plusDays,
  priceLines,
  termsOf,
  totalsOf,
  type DraftLine,
  type ErpCustomer,
  type SentDocument,
} from '@vanround/domain';

import { PRODUCTS, promotionsAround, REBATE_RULES } from './catalogue';
import type { DemoRep } from './companies';
import { CUSTOMER_ON_HOLD, CUSTOMERS } from './customers';
import { uuidFor } from './earlierPhone';
import { calendar, outcomeOf, type PastVisit } from './pastVisits';
import { inTurn } from './visits';

type Deal = Pick<SentDocument, 'type' | 'paymentMethod'>;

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

/** The documents of those visits, numbered in order. */
export function documentsMadeAt(
  visits: PastVisit[],
  rep: DemoRep,
  seriesCode: string,
): SentDocument[] {
  const documents: SentDocument[] = [];
  for (const [index, visit] of visits.entries()) {
    const customer = CUSTOMERS.find(({ id }) => id === visit.task.customerId);
    const deal = customer && dealAt(visit, customer);
    if (!deal) continue;

    const counter = documents.filter(({ type }) => type === deal.type).length + 1;
    documents.push({
      ...documentFor(visit, customer, deal, inTurn(BASKETS, index)),
      number: documentNumber(DOCUMENT_TYPES[deal.type].prefix, seriesCode, counter),
      warehouseId: rep.van.id,
    });
  }
  return documents;
}

function dealAt(visit: PastVisit, customer: ErpCustomer): Deal | undefined {
  if (outcomeOf(visit).state !== 'done') return undefined;
  if (customer.id === CUSTOMER_ON_HOLD) return undefined;
  const deal = DEALS[visit.task.title];
  return deal && customer.paymentDays === 0 ? { ...deal, paymentMethod: 'cash' } : deal;
}

function documentFor(
  { task, finishedAt }: PastVisit,
  customer: ErpCustomer,
  deal: Deal,
  basket: Record<string, string>,
): Omit<SentDocument, 'number'> {
  const { isFiscal, hasDeliveryDate } = DOCUMENT_TYPES[deal.type];
  const id = uuidFor(`document of ${task.id}`);
  const issueDate = calendar.dateOf(finishedAt);
  const priceMode = isFiscal ? 'gross' : 'net';
  const lines = priceLines({
    type: deal.type,
    priceMode,
    lines: linesOf(id, customer, basket),
    today: issueDate,
    promotions: promotionsAround(issueDate),
    giftTerms: new Map(),
  });

  return {
    ...deal,
    ...totalsOf(lines),
    id,
    customerId: customer.id,
    priceMode,
    fiscalised: isFiscal,
    createdAt: finishedAt.toISOString(),
    issueDate,
    dueDate: dueDateOf(deal, issueDate, customer.paymentDays ?? 0),
    deliveryDate: hasDeliveryDate ? plusDays(issueDate, 3) : null,
    lines,
  };
}

function linesOf(
  documentId: string,
  customer: ErpCustomer,
  basket: Record<string, string>,
): DraftLine[] {
  const rebates = REBATE_RULES.filter((rule) => rule.rebateGroupId === customer.rebateGroupId);
  return PRODUCTS.flatMap((product) => {
    const qty = basket[product.id];
    if (!qty) return [];
    const id = uuidFor(`${documentId} ${product.id}`);
    return { ...termsOf(product, rebates), id, qty, discountPct: '0', origin: null };
  });
}
