import {
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  sum,
  toAmount,
  type CalendarDate,
  type CashDirection,
  type CashEntry,
  type Decimal,
} from '@vanround/domain';
import { and, count, desc, eq, inArray, ne, sql } from 'drizzle-orm';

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

const typesThatMoveMoney = DOCUMENT_TYPE_NAMES.filter(
  (type) => DOCUMENT_TYPES[type].money !== 'none',
);
const refundTypes = DOCUMENT_TYPE_NAMES.filter((type) => DOCUMENT_TYPES[type].money === 'refund');

function cashBook(db: Db) {
  const entries = db
    .select({
      source: sql<CashBookLine['source']>`'cash'`.as('source'),
      id: cashEntries.id,
      number: cashEntries.number,
      state: sql<CashEntry['state']>`${cashEntries.state}`.as('state'),
      direction: cashEntries.direction,
      amount: cashEntries.amount,
      customerId: cashEntries.customerId,
      name: sql<string | null>`coalesce(${cashEntries.customerName}, ${cashEntries.payerText})`.as(
        'name',
      ),
      note: cashEntries.note,
      settledCount: sql<number>`json_array_length(${cashEntries.settlements})`.as('settledCount'),
      issueDate: cashEntries.issueDate,
      createdAt: cashEntries.createdAt,
      sendError: outbox.lastError,
    })
    .from(cashEntries)
    .leftJoin(outbox, isFailedItemOf('cash', cashEntries.id))
    .where(ne(cashEntries.state, 'discarded'));

  const salesAndRefunds = db
    .select({
      source: sql<CashBookLine['source']>`'document'`,
      id: documents.id,
      number: documents.number,
      state: sql<CashEntry['state']>`${documents.state}`,
      direction: sql<CashDirection>`iif(${inArray(documents.type, refundTypes)}, 'out', 'in')`,
      amount: documents.totalGross,
      customerId: documents.customerId,
      name: sql<string | null>`${documents.buyer} ->> 'name'`,
      note: documents.note,
      settledCount: sql<number>`0`,
      issueDate: documents.issueDate,
      createdAt: documents.createdAt,
      sendError: outbox.lastError,
    })
    .from(documents)
    .leftJoin(outbox, isFailedItemOf('document', documents.id))
    .where(
      and(
        eq(documents.paymentMethod, 'cash'),
        inArray(documents.type, typesThatMoveMoney),
        ne(documents.state, 'rejected'),
      ),
    );

  return entries.unionAll(salesAndRefunds).as('cashBook');
}

/** Newest first. */
export async function readCashBook(
  db: Db,
  { direction, limit }: { direction?: CashDirection | null; limit: number },
): Promise<CashBookLine[]> {
  const book = cashBook(db);
  return db
    .select()
    .from(book)
    .where(direction ? eq(book.direction, direction) : undefined)
    .orderBy(desc(book.issueDate), desc(book.createdAt))
    .limit(limit);
}

export async function countCashBook(db: Db): Promise<Record<CashDirection, number>> {
  const book = cashBook(db);
  const [counts] = await db
    .select({
      in: count(sql`nullif(${book.direction}, 'out')`),
      out: count(sql`nullif(${book.direction}, 'in')`),
    })
    .from(book);
  return counts ?? { in: 0, out: 0 };
}

export async function readCashTotals(
  db: Db,
  day: CalendarDate,
): Promise<Record<CashDirection, Decimal>> {
  const book = cashBook(db);
  const lines = await db
    .select({ direction: book.direction, amount: book.amount })
    .from(book)
    .where(eq(book.issueDate, day));

  function totalOf(direction: CashDirection): Decimal {
    return toAmount(
      sum(lines.filter((line) => line.direction === direction).map((line) => line.amount)),
    );
  }
  return { in: totalOf('in'), out: totalOf('out') };
}
