import { hasPrices, isCount, priceLines, totalsOf, type CalendarDate } from '@vanround/domain';

import { readVanStock } from '@/data/stock/reads';
import type { Db } from '@/db/database';

import { priceDraft } from './priceDraft';
import { withCountedGoods } from './replacing';
import { findHeader, readParty, readStoredLines } from './stored';
import type { DraftHeader } from './tables';
import type { Draft } from './types';

/** Stock and packaging documents need nothing from the catalogue, which keeps a long count quick. */
async function readUnpricedDraft(db: Db, header: DraftHeader, today: CalendarDate): Promise<Draft> {
  const stored = await readStoredLines(db, header.id);
  const stock = await readVanStock(
    db,
    stored.map((line) => line.productId),
  );

  const chosen = stored.map(({ id, qty, discountPct, seenQuote }) => ({
    id,
    qty,
    discountPct,
    origin: null,
    ...seenQuote.terms,
  }));
  const plainLines = priceLines({
    ...header,
    lines: chosen,
    today,
    promotions: [],
    giftTerms: new Map(),
  });
  const countStates = new Map(stored.map((line) => [line.id, line.countState]));

  const lines = plainLines.map((line) => {
    const inVan = stock.get(line.productId) ?? '0';
    return {
      inVan,
      countState: countStates.get(line.id) ?? null,
      maxQty: null,
      minimumPrice: null,
      isEditable: true,
      isDiscontinued: false,
      ...line,
      expectedQty: isCount(header) ? inVan : null,
    };
  });
  return {
    ...header,
    ...(await readParty(db, header)),
    ...totalsOf(lines),
    lines,
    correctsNumber: null,
    priceChange: null,
    missingApprovals: [],
  };
}

/** Null once the draft has been registered or deleted. */
export function readDraft(db: Db, draftId: string, today: CalendarDate): Promise<Draft | null> {
  return db.together(async (tx) => {
    const header = await findHeader(tx, draftId);
    if (!header) return null;
    const read = hasPrices(header) ? priceDraft : readUnpricedDraft;
    return withCountedGoods(tx, await read(tx, header, today));
  });
}
