import {
  checkApprovals,
  minimumPrice,
  priceLines,
  quantityLeft,
  takesWithdrawn,
  totalsOf,
  byId,
  type CalendarDate,
  type DocumentLine,
  type LineOrigin,
} from '@vanround/domain';

import { readAccount } from '@/data/account/reads';
import { readVanStock } from '@/data/stock/reads';
import type { Db } from '@/db/database';

import { comparePrices } from './priceChange';
import { readQuotes, type QuotedProduct } from './quotes';
import { readParty, readSource, readStoredLines } from './stored';
import type { DraftHeader, Quote, StoredLine } from './tables';
import type { Draft } from './types';

interface ChosenLine extends StoredLine {
  origin: LineOrigin | null;
  todaysQuote: Quote;
}

function priceAt(
  which: 'seenQuote' | 'todaysQuote',
  { type, priceMode }: DraftHeader,
  chosen: ChosenLine[],
  today: CalendarDate,
): DocumentLine[] {
  const promotions = chosen.flatMap((line) => line[which].promotions);
  const gifts = chosen.flatMap((line) => line[which].gifts);

  return priceLines({
    type,
    priceMode,
    today,
    lines: chosen.map((line) => {
      const { id, qty, discountPct, origin } = line;
      return { id, qty, discountPct, origin, ...line[which].terms };
    }),
    // A promotion that the rep was shown counts here even if it has ended since.
    promotions: promotions.map((promotion) => ({ ...promotion, validTo: today })),
    giftTerms: new Map(gifts.map((terms) => [terms.productId, terms])),
  });
}

function hasNewQuote({ origin, seenQuote, todaysQuote }: ChosenLine): boolean {
  return !origin && JSON.stringify(seenQuote) !== JSON.stringify(todaysQuote);
}

/** Products bring their stock with them. Only free goods and deleted products need a look-up. */
async function readStock(db: Db, lines: DocumentLine[], products: Map<string, QuotedProduct>) {
  const others = lines.map((line) => line.productId).filter((id) => !products.has(id));
  const stock = others.length > 0 ? await readVanStock(db, others) : new Map<string, string>();
  for (const [id, product] of products) stock.set(id, product.inVan);
  return stock;
}

export async function priceDraft(db: Db, header: DraftHeader, today: CalendarDate): Promise<Draft> {
  const { customerId } = header;
  const { company } = await readAccount(db);
  const { customer, buyer } = await readParty(db, header);
  const source = await readSource(db, header);
  const stored = await readStoredLines(db, header.id);
  const productIds = stored.map((line) => line.productId);
  const products = await readQuotes(db, {
    productIds,
    customerId,
    today,
    withWithdrawn: takesWithdrawn(header),
  });

  const chosen = stored.map((line) => ({
    origin: source?.origins.get(line.originLineId) ?? null,
    todaysQuote: products.get(line.productId)?.quote ?? line.seenQuote,
    ...line,
  }));
  const lines = priceAt('todaysQuote', header, chosen, today);
  const totals = totalsOf(lines);
  const priceChange = chosen.some(hasNewQuote)
    ? comparePrices(priceAt('seenQuote', header, chosen, today), lines)
    : null;

  const costPrices = new Map([...products].map(([id, product]) => [id, product.costPrice]));
  const { missing, used } = checkApprovals(
    { ...header, ...totals, lines },
    { margin: company, costPrices, customer },
  );
  const belowMargin = new Set([...missing, ...used].map((approval) => approval.productId));
  const stock = await readStock(db, lines, products);
  const chosenById = byId(chosen);

  function withGuidance(line: DocumentLine) {
    const origin = chosenById.get(line.id)?.origin;
    const cost = costPrices.get(line.productId) ?? '0';
    const isTooCheap = !line.isFree && belowMargin.has(line.productId);
    return {
      countState: null,
      maxQty: origin ? quantityLeft(origin) : null,
      isEditable: chosenById.has(line.id),
      isDiscontinued: !origin && !line.isFree && !products.has(line.productId),
      inVan: stock.get(line.productId) ?? '0',
      minimumPrice: isTooCheap ? minimumPrice(cost, company) : null,
      ...line,
    };
  }

  const sale = header.correctsDocumentId ? source?.document : undefined;
  return {
    ...header,
    ...totals,
    lines: lines.map(withGuidance),
    buyer,
    customer,
    correctsNumber: sale?.number ?? null,
    priceChange,
    approvals: used,
    missingApprovals: missing,
  };
}
