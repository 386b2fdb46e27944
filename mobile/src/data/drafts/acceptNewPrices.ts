import type { Store } from '@/data/store';
import { upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { readQuotesFor } from './quotes';
import { readHeader, readStoredLines } from './stored';
import { draftLines } from './tables';

/** Records today's prices as the ones that the rep has been shown. */
export async function markPricesSeen(tx: Db, draftId: string, now: Date): Promise<void> {
  const header = await readHeader(tx, draftId);
  const lines = (await readStoredLines(tx, draftId)).filter((line) => !line.originLineId);
  const productIds = lines.map((line) => line.productId);
  const quotes = await readQuotesFor(tx, header, productIds, now);

  const seen = lines.map((line) => ({
    ...line,
    seenQuote: quotes.get(line.productId) ?? line.seenQuote,
  }));
  await upsertRows(tx, draftLines, seen);
}

export function acceptNewPrices(store: Store, draftId: string): Promise<void> {
  return store.write((tx) => markPricesSeen(tx, draftId, store.clock.now()));
}
