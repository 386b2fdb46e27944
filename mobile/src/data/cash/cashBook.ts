import {
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  sum,
  toAmount,
  type CalendarDate,
  type CashDirection,
  type CashEntry,
  type Decimal,
  type DocumentType,
} from '@vanround/domain';
import { and, between, count, desc, eq, inArray, ne, sql } from 'drizzle-orm';

import { countWhere } from '@/db/countWhere';
import type { Db } from '@/db/database';

import { documents } from '../documents/tables';
import { isFailedItemOf } from '../outbox/reads';
import { outbox } from '../outbox/tables';
import { cashEntries } from './tables';

/** Money into or out of the pouch: a receipt, a payout, a cash sale or a cash refund. */
export interface CashBookLine {
  source: 'cash' | 'document';
  id: string;
  number: string | null;
  state: CashEntry['state'];
  direction: CashDirection;
  amount: Decimal;
  customerId: string | null;
  /** The customer, the one-off payer or the one-off buyer. A receipt may have none. */
  name: string | null;
  note: string;
  settledCount: number;
  issueDate: CalendarDate;
  createdAt: string;
  sendError: string | null;
}

interface CashFilter {
  direction?: CashDirection | null;
  /** The first and the last, both included. */
  days?: [CalendarDate, CalendarDate];
  customerId?: string | null;
}

function directionOf(type: DocumentType): CashDirection {
  return DOCUMENT_TYPES[type].money === 'refund' ? 'out' : 'in';
}

function isEntryIn({ direction, days, customerId }: CashFilter) {
  return and(
    ne(cashEntries.state, 'discarded'),
    direction ? eq(cashEntries.direction, direction) : undefined,
    days && between(cashEntries.issueDate, ...days),
    customerId ? eq(cashEntries.customerId, customerId) : undefined,
  );
}

function typesGoing(direction: CashFilter['direction']): DocumentType[] {
  return DOCUMENT_TYPE_NAMES.filter(
    (type) =>
      DOCUMENT_TYPES[type].money !== 'none' && (!direction || directionOf(type) === direction),
  );
}

function isDocumentIn({ direction, days, customerId }: CashFilter) {
  return and(
    eq(documents.paymentMethod, 'cash'),
    ne(documents.state, 'rejected'),
    inArray(documents.type, typesGoing(direction)),
    days && between(documents.issueDate, ...days),
    customerId ? eq(documents.customerId, customerId) : undefined,
  );
}

async function readEntries(db: Db, filter: CashFilter, limit: number): Promise<CashBookLine[]> {
  const rows = await db
    .select({
      id: cashEntries.id,
      number: cashEntries.number,
      state: sql<CashEntry['state']>`${cashEntries.state}`,
      direction: cashEntries.direction,
      amount: cashEntries.amount,
      customerId: cashEntries.customerId,
      name: sql<string | null>`coalesce(${cashEntries.customerName}, ${cashEntries.payerText})`,
      note: cashEntries.note,
      settledCount: sql<number>`json_array_length(${cashEntries.settlements})`,
      issueDate: cashEntries.issueDate,
      createdAt: cashEntries.createdAt,
      sendError: outbox.lastError,
    })
    .from(cashEntries)
    .leftJoin(outbox, isFailedItemOf('cash', cashEntries.id))
    .where(isEntryIn(filter))
    .orderBy(desc(cashEntries.issueDate), desc(cashEntries.createdAt))
    .limit(limit);
  return rows.map((row) => ({ ...row, source: 'cash' }));
}

async function readSalesAndRefunds(
  db: Db,
  filter: CashFilter,
  limit: number,
): Promise<CashBookLine[]> {
  const rows = await db
    .select({
      id: documents.id,
      type: documents.type,
      number: documents.number,
      state: sql<CashEntry['state']>`${documents.state}`,
      amount: documents.totalGross,
      customerId: documents.customerId,
      name: sql<string | null>`${documents.buyer} ->> 'name'`,
      note: documents.note,
      issueDate: documents.issueDate,
      createdAt: documents.createdAt,
      sendError: outbox.lastError,
    })
    .from(documents)
    .leftJoin(outbox, isFailedItemOf('document', documents.id))
    .where(isDocumentIn(filter))
    .orderBy(desc(documents.issueDate), desc(documents.createdAt))
    .limit(limit);
  return rows.map(({ type, ...row }) => ({
    ...row,
    source: 'document',
    direction: directionOf(type),
    settledCount: 0,
  }));
}

/** Newest first. */
export async function readCashBook(
  db: Db,
  { limit = Number.MAX_SAFE_INTEGER, ...filter }: CashFilter & { limit?: number },
): Promise<CashBookLine[]> {
  const entries = await readEntries(db, filter, limit);
  const salesAndRefunds = await readSalesAndRefunds(db, filter, limit);
  return [...entries, ...salesAndRefunds]
    .sort(
      (a, b) =>
        Date.parse(b.issueDate) - Date.parse(a.issueDate) ||
        Date.parse(b.createdAt) - Date.parse(a.createdAt),
    )
    .slice(0, limit);
}

export async function countCashBook(db: Db): Promise<Record<CashDirection, number>> {
  const [entries] = await db
    .select({
      in: countWhere(isEntryIn({ direction: 'in' })),
      out: countWhere(isEntryIn({ direction: 'out' })),
    })
    .from(cashEntries);
  const [sales] = await db
    .select({ all: count(), out: countWhere(inArray(documents.type, typesGoing('out'))) })
    .from(documents)
    .where(isDocumentIn({}));
  if (!entries || !sales) return { in: 0, out: 0 };
  return { in: entries.in + sales.all - sales.out, out: entries.out + sales.out };
}

export async function readCashTotals(
  db: Db,
  day: CalendarDate,
): Promise<Record<CashDirection, Decimal>> {
  const lines = await readCashBook(db, { days: [day, day] });

  function totalOf(direction: CashDirection): Decimal {
    return toAmount(
      sum(lines.filter((line) => line.direction === direction).map((line) => line.amount)),
    );
  }
  return { in: totalOf('in'), out: totalOf('out') };
}
