import {
  byId,
  groupBy,
  hasPrices,
  isCount,
  sum,
  toQuantity,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { isUnsettledRejection } from '@/data/documents/conditions';
import { readDocument } from '@/data/documents/reads';
import { documents } from '@/data/documents/tables';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { uncountedLine } from './counting';
import {
  lineAtEarlierPrice,
  lineAtTodaysPrice,
  quoteFrom,
  readQuotesFor,
  sameQuantities,
  type LineChoice,
} from './quotes';
import { insertDraft } from './startDraft';
import { drafts } from './tables';

/** The copy of a return is priced from the sale, and held to what is left of it, like any return. */
async function linesFromSale(
  tx: Db,
  { lines }: RegisteredDocument,
  saleId: string,
): Promise<LineChoice[]> {
  const soldLines = byId((await readDocument(tx, saleId))?.lines ?? []);
  return lines.flatMap(({ correctsLineId, qty }) => {
    const sold = soldLines.get(correctsLineId ?? '');
    return sold ? lineAtEarlierPrice(sold, qty) : [];
  });
}

/** One line a product. Free goods are left for today's promotions to add. */
async function linesForToday(
  tx: Db,
  original: RegisteredDocument,
  now: Date,
): Promise<LineChoice[]> {
  const paidLines = original.lines.filter((line) => !line.isFree);
  const byProduct = groupBy(paidLines, (line) => line.productId);
  const quotes = await readQuotesFor(tx, original, [...byProduct.keys()], now);

  return [...byProduct].map(([productId, lines]) => {
    const [first] = lines;
    // A product deleted since stays on the copy, where the rep is told about it.
    const quote = quotes.get(productId) ?? quoteFrom(first);
    return lineAtTodaysPrice(
      quote,
      toQuantity(sum(lines.map((line) => line.qty))),
      first.discountPct,
    );
  });
}

async function linesToCopy(
  tx: Db,
  original: RegisteredDocument,
  prices: 'kept' | 'todays',
  now: Date,
): Promise<LineChoice[]> {
  const { lines, correctsDocumentId } = original;
  // Stock has moved on since, so the copy of a count lists its products to be counted afresh.
  if (isCount(original)) return lines.map((line) => uncountedLine(quoteFrom(line)));
  if (!hasPrices(original)) return sameQuantities(lines);
  if (correctsDocumentId) return linesFromSale(tx, original, correctsDocumentId);
  if (prices === 'kept') return lines.map((line) => lineAtEarlierPrice(line, line.qty));
  return linesForToday(tx, original, now);
}

function sameDeal(original: RegisteredDocument) {
  const { type, customerId, priceMode, paymentMethod, otherWarehouseId, correctsDocumentId } =
    original;
  return { type, customerId, priceMode, paymentMethod, otherWarehouseId, correctsDocumentId };
}

async function draftReplacement(tx: Db, store: Store, rejected: RegisteredDocument) {
  const [begun] = await tx.select().from(drafts).where(eq(drafts.replacesDocumentId, rejected.id));
  if (begun) return begun.id;

  const { id: replacesDocumentId, buyer, note, approvals, deliveryDate } = rejected;
  const kept = { replacesDocumentId, buyer, note, approvals, deliveryDate };
  const lines = await linesToCopy(tx, rejected, 'kept', store.clock.now());
  return insertDraft(tx, store, { ...sameDeal(rejected), ...kept }, lines);
}

async function draftRepeat(tx: Db, store: Store, original: RegisteredDocument) {
  // A new sale needs the customer to be listed still, so their old details don't come along.
  const buyer = original.customerId && !original.correctsDocumentId ? null : original.buyer;
  const lines = await linesToCopy(tx, original, 'todays', store.clock.now());
  return insertDraft(tx, store, { ...sameDeal(original), buyer }, lines);
}

/**
 * Returns the id of a draft like the document. The copy of a rejected one takes its place, once, at
 * the same prices. Any other copy is new business at today's prices.
 */
export function copyToDraft(store: Store, documentId: string): Promise<string> {
  return store.write(async (tx) => {
    const original = await readDocument(tx, documentId);
    if (!original) throw new Error('This document is no longer on the phone');

    const unsettled = await tx.$count(
      documents,
      and(eq(documents.id, documentId), isUnsettledRejection),
    );
    return unsettled > 0 ? draftReplacement(tx, store, original) : draftRepeat(tx, store, original);
  });
}
