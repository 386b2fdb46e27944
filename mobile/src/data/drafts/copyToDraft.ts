import {
  groupBy,
  hasPrices,
  isCount,
  isStanding,
  sum,
  toQuantity,
  type RegisteredDocument,
} from '@vanround/domain';
import { eq } from 'drizzle-orm';

import { isUnsettled, readDocument, readLatestVersion, soldLineFor } from '@/data/documents/reads';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { uncountedLine } from './counting';
import {
  lineAtEarlierPrice,
  lineAtTodaysPrice,
  quoteFrom,
  sameQuantities,
  type LineChoice,
} from './lineChoices';
import { readQuotesFor } from './quotes';
import { insertDraft, type Opening } from './startDraft';
import { drafts } from './tables';

/** The copy of a return is priced from the sale as it now stands, and held to what is left of it. */
async function copyReturn(tx: Db, original: RegisteredDocument, saleId: string) {
  const sale = await readLatestVersion(tx, saleId);
  if (!sale) throw new Error('The sale is no longer on the phone');
  if (!isStanding(sale)) throw new Error(`Its sale was rejected too. Copy ${sale.number} first.`);

  const lines = original.lines.flatMap((returned) => {
    const sold = soldLineFor(returned, sale);
    return sold ? lineAtEarlierPrice(sold, returned.qty) : [];
  });
  return { lines, correctsDocumentId: sale.id, customerId: sale.customerId, buyer: sale.buyer };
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
  const { lines } = original;
  // Stock has moved on since, so the copy of a count lists its products to be counted afresh.
  if (isCount(original)) return lines.map((line) => uncountedLine(quoteFrom(line)));
  if (!hasPrices(original)) return sameQuantities(lines);
  if (prices === 'kept') return lines.map((line) => lineAtEarlierPrice(line, line.qty));
  return linesForToday(tx, original, now);
}

async function insertCopy(
  tx: Db,
  store: Store,
  original: RegisteredDocument,
  extras: Partial<Opening>,
): Promise<string> {
  const { type, customerId, priceMode, paymentMethod, otherWarehouseId } = original;
  const opening = { type, customerId, priceMode, paymentMethod, otherWarehouseId, ...extras };

  if (original.correctsDocumentId) {
    const { lines, ...fromSale } = await copyReturn(tx, original, original.correctsDocumentId);
    return insertDraft(tx, store, { ...opening, ...fromSale }, lines);
  }
  const prices = opening.replacesDocumentId ? 'kept' : 'todays';
  const lines = await linesToCopy(tx, original, prices, store.clock.now());
  return insertDraft(tx, store, opening, lines);
}

async function draftReplacement(tx: Db, store: Store, rejected: RegisteredDocument) {
  const [begun] = await tx.select().from(drafts).where(eq(drafts.replacesDocumentId, rejected.id));
  if (begun) return begun.id;

  const { id: replacesDocumentId, buyer, note, deliveryDate, sourceDocumentIds } = rejected;
  // The prices are the same, but the balance and the cash may not be.
  const approvals = rejected.approvals.filter((approval) => approval.kind === 'margin');
  return insertCopy(tx, store, rejected, {
    replacesDocumentId,
    buyer,
    note,
    deliveryDate,
    sourceDocumentIds,
    approvals,
  });
}

function draftRepeat(tx: Db, store: Store, original: RegisteredDocument) {
  // A new sale needs the customer to be listed still, so their old details don't come along.
  return insertCopy(tx, store, original, { buyer: original.customerId ? null : original.buyer });
}

/**
 * Returns the id of a draft like the document. The copy of a rejected one takes its place, once, at
 * the same prices. Any other copy is new business at today's prices.
 */
export function copyToDraft(store: Store, documentId: string): Promise<string> {
  return store.write(async (tx) => {
    const original = await readDocument(tx, documentId);
    if (!original) throw new Error('This document is no longer on the phone');

    const replacesIt = await isUnsettled(tx, documentId);
    return replacesIt ? draftReplacement(tx, store, original) : draftRepeat(tx, store, original);
  });
}
