import { DOCUMENT_LIMITS } from '@vanround/domain';

import { readVanItems } from '@/data/stock/vanItems';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { uncountedLine } from './counting';
import { readQuotesFor } from './quotes';
import { insertLines, readHeader, readStoredLines } from './stored';

interface Listing {
  added: number;
  /** How many products didn't fit, and are left for a second count. */
  leftOut: number;
}

/** Lists the products that aren't on the count yet, as far as there is room. */
async function listForCounting(tx: Db, store: Store, draftId: string, productIds: string[]) {
  const header = await readHeader(tx, draftId);
  const listed = new Set((await readStoredLines(tx, draftId)).map((line) => line.productId));
  const unlisted = productIds.filter((id) => !listed.has(id));
  const fitting = unlisted.slice(0, DOCUMENT_LIMITS.lines - listed.size);

  const quotes = await readQuotesFor(tx, header, fitting, store.clock.now());
  const lines = fitting.flatMap((id) => quotes.get(id) ?? []).map(uncountedLine);
  await insertLines(tx, draftId, lines, store.newId);
  return { added: lines.length, leftOut: unlisted.length - fitting.length };
}

export function addWholeVan(store: Store, draftId: string): Promise<Listing> {
  return store.write(async (tx) => {
    const productIds = (await readVanItems(tx)).map((item) => item.productId);
    return listForCounting(tx, store, draftId, productIds);
  });
}

export function addUncounted(store: Store, draftId: string, productId: string): Promise<Listing> {
  return store.write((tx) => listForCounting(tx, store, draftId, [productId]));
}
