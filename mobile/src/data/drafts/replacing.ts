import {
  decimal,
  idsOf,
  smallerOf,
  sum,
  toAmount,
  withCountedQuantities,
  type Decimal,
  type DocumentLine,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, eq, ne, sql } from 'drizzle-orm';

import { cashEntries } from '@/data/cash/tables';
import { readReplacedBy, readReturnsFrom } from '@/data/documents/reads';
import { documents } from '@/data/documents/tables';
import type { Db } from '@/db/database';

import type { Draft } from './types';

// The copy of a rejected document must not undo what has happened since its original.

/** By product id, a standing count that came after the original. */
async function readCountsAfter(db: Db, original: RegisteredDocument): Promise<Map<string, string>> {
  // The clock can be put back, so it decides only where another phone made one of the two.
  const isLater = sql`(
    select iif(original.madeHere and ${documents.madeHere},
      ${documents}.rowid > original.rowid,
      ${documents.createdAt} > original.createdAt)
    from ${documents} original where original.id = ${original.id}
  )`;
  const counts = await db
    .select({ id: documents.id, lines: documents.lines })
    .from(documents)
    .where(and(eq(documents.type, 'stockCount'), ne(documents.state, 'rejected'), isLater));
  return new Map(counts.flatMap(({ id, lines }) => lines.map((line) => [line.productId, id])));
}

/** Marks the goods that moved with the original, and that a count has since taken into the stock. */
export async function withCountedGoods(db: Db, draft: Draft): Promise<Draft> {
  const counted: DocumentLine[] = [];
  for (const original of await readReplacedBy(db, draft)) {
    const countIds = await readCountsAfter(db, original);
    for (const line of counted) countIds.delete(line.productId);
    for (const line of original.lines) {
      const countedIn = countIds.get(line.productId);
      if (countedIn) counted.push({ ...line, countedIn });
    }
  }
  return counted.length > 0
    ? { ...draft, lines: withCountedQuantities(draft.lines, counted) }
    : draft;
}

/** What the customer's returns and payments against the original have already taken off the debt. */
export async function readCreditedBefore(db: Db, draft: Draft): Promise<Decimal | null> {
  const { customerId, replacesDocumentId, totalGross } = draft;
  if (!replacesDocumentId || !customerId) return null;

  const returned = (await readReturnsFrom(db, draft))
    .filter((credit) => credit.paymentMethod !== 'cash' && credit.customerId === customerId)
    .map((credit) => credit.totalGross);

  const originalIds = idsOf(await readReplacedBy(db, draft));
  const receipts = await db
    .select({ settlements: cashEntries.settlements })
    .from(cashEntries)
    .where(and(eq(cashEntries.customerId, customerId), ne(cashEntries.state, 'discarded')));
  const paid = receipts
    .flatMap(({ settlements }) => settlements)
    .filter((settlement) => originalIds.includes(settlement.documentId))
    .map((settlement) => settlement.amount);

  const credited = sum([...returned, ...paid]);
  return credited.gt(0) ? toAmount(smallerOf(credited, decimal(totalGross))) : null;
}
