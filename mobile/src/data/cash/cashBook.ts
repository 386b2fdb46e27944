import {
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  totalsByDirection,
  type CalendarDate,
  type CashDirection,
  type CashEntry,
  type Decimal,
  type DocumentType,
  type Settlement,
  type SettlementLine,
} from '@vanround/domain';
import { and, between, count, desc, eq, inArray, ne, sql } from 'drizzle-orm';

import { countWhere } from '@/db/countWhere';
import type { Db } from '@/db/database';

import { documents } from '../documents/tables';
import { isFailedItemOf } from '../outbox/reads';
import { outbox } from '../outbox/tables';
import { cashEntries } from './tables';

/** A receipt, a payout, a cash sale or a cash refund. */
export interface CashBookLine extends SettlementLine {
  source: 'cash' | 'document';
  id: string;
  state: CashEntry['state'];
  sendError: string | null;
}

interface CashFilter {
  direction?: CashDirection | null;
  /** The first and the last, both included. */
  days?: [CalendarDate, CalendarDate];
  customerId?: string | null;
}

function typesThat(money: 'charge' | 'refund'): DocumentType[] {
  return DOCUMENT_TYPE_NAMES.filter((type) => DOCUMENT_TYPES[type].money === money);
}

const TYPES_GOING = { in: typesThat('charge'), out: typesThat('refund') };
const isRefund = inArray(documents.type, TYPES_GOING.out);

function isEntryIn({ direction, days, customerId }: CashFilter) {
  return and(
    ne(cashEntries.state, 'discarded'),
    direction ? eq(cashEntries.direction, direction) : undefined,
    days && between(cashEntries.issueDate, ...days),
    customerId ? eq(cashEntries.customerId, customerId) : undefined,
  );
}

function isDocumentIn({ direction, days, customerId }: CashFilter) {
  return and(
    eq(documents.paymentMethod, 'cash'),
    ne(documents.state, 'rejected'),
    inArray(
      documents.type,
      direction ? TYPES_GOING[direction] : [...TYPES_GOING.in, ...TYPES_GOING.out],
    ),
    days && between(documents.issueDate, ...days),
    customerId ? eq(documents.customerId, customerId) : undefined,
  );
}

function selectEntries(db: Db, filter: CashFilter) {
  return db
    .select({
      source: sql<CashBookLine['source']>`'cash'`,
      id: cashEntries.id,
      number: cashEntries.number,
      state: sql<CashEntry['state']>`${cashEntries.state}`,
      direction: cashEntries.direction,
      amount: cashEntries.amount,
      customerId: cashEntries.customerId,
      name: sql<string | null>`coalesce(${cashEntries.customerName}, ${cashEntries.payerText})`,
      note: cashEntries.note,
      settlements: cashEntries.settlements,
      issueDate: cashEntries.issueDate,
      createdAt: cashEntries.createdAt,
      sendError: outbox.lastError,
    })
    .from(cashEntries)
    .leftJoin(outbox, isFailedItemOf('cash', cashEntries.id))
    .where(isEntryIn(filter));
}

function selectSalesAndRefunds(db: Db, filter: CashFilter) {
  return db
    .select({
      source: sql<CashBookLine['source']>`'document'`,
      id: documents.id,
      number: documents.number,
      state: sql<CashEntry['state']>`${documents.state}`,
      direction: sql<CashDirection>`iif(${isRefund}, 'out', 'in')`,
      amount: documents.totalGross,
      customerId: documents.customerId,
      name: sql<string | null>`${documents.buyer} ->> 'name'`,
      note: documents.note,
      settlements: sql<Settlement[]>`'[]'`,
      issueDate: documents.issueDate,
      // A union is ordered by bare names, and without the alias this one could be the outbox's.
      createdAt: sql<string>`${documents.createdAt}`.as('createdAt'),
      sendError: outbox.lastError,
    })
    .from(documents)
    .leftJoin(outbox, isFailedItemOf('document', documents.id))
    .where(isDocumentIn(filter));
}

/** Newest first. */
export async function readCashBook(
  db: Db,
  { limit = Number.MAX_SAFE_INTEGER, ...filter }: CashFilter & { limit?: number },
): Promise<CashBookLine[]> {
  return selectEntries(db, filter)
    .unionAll(selectSalesAndRefunds(db, filter))
    .orderBy(desc(cashEntries.issueDate), desc(cashEntries.createdAt))
    .limit(limit);
}

export async function countCashBook(db: Db): Promise<Record<CashDirection, number>> {
  const [entries] = await db
    .select({
      in: countWhere(isEntryIn({ direction: 'in' })),
      out: countWhere(isEntryIn({ direction: 'out' })),
    })
    .from(cashEntries);
  const [sales] = await db
    .select({ all: count(), out: countWhere(isRefund) })
    .from(documents)
    .where(isDocumentIn({}));
  if (!entries || !sales) return { in: 0, out: 0 };
  return { in: entries.in + sales.all - sales.out, out: entries.out + sales.out };
}

export async function readCashTotals(
  db: Db,
  day: CalendarDate,
): Promise<Record<CashDirection, Decimal>> {
  return totalsByDirection(await readCashBook(db, { days: [day, day] }));
}
