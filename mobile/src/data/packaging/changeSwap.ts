import { LARGEST_QUANTITY } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { isEmpty } from '@/data/drafts/listDrafts';
import { lineAtTodaysPrice } from '@/data/drafts/lineChoices';
import { readQuotesFor } from '@/data/drafts/quotes';
import { insertDraft } from '@/data/drafts/startDraft';
import { insertLines, readStoredLines } from '@/data/drafts/stored';
import { draftLines, drafts } from '@/data/drafts/tables';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { findSwapDraftId, type SwapSide } from './readSwap';

/** One of the two quantities of one kind of packaging. */
export interface SwapCell {
  customerId: string;
  side: SwapSide;
  packagingId: string;
}

/** Makes the draft with its first line and deletes it with its last. Returns the draft's id. */
export async function changeCell(
  tx: Db,
  store: Store,
  { customerId, side, packagingId }: SwapCell,
  change: (qty: number) => number,
): Promise<string> {
  const opening = { type: side, customerId };
  const draftId =
    (await findSwapDraftId(tx, customerId, side)) ?? (await insertDraft(tx, store, opening));
  const line = (await readStoredLines(tx, draftId)).find(
    ({ productId }) => productId === packagingId,
  );
  const qty = Math.min(change(Number(line?.qty ?? 0)), Number(LARGEST_QUANTITY));

  if (qty <= 0) {
    if (line) await tx.delete(draftLines).where(eq(draftLines.id, line.id));
    await tx.delete(drafts).where(and(eq(drafts.id, draftId), isEmpty));
  } else if (line) {
    await tx
      .update(draftLines)
      .set({ qty: String(qty) })
      .where(eq(draftLines.id, line.id));
  } else {
    const quotes = await readQuotesFor(tx, opening, [packagingId], store.clock.now());
    if (quotes.size === 0) throw new Error('The office has withdrawn this packaging');
    const lines = [...quotes.values()].map((quote) => lineAtTodaysPrice(quote, String(qty)));
    await insertLines(tx, draftId, lines, store.newId);
  }
  return draftId;
}

export async function setSwapQuantity(store: Store, cell: SwapCell, qty: number): Promise<void> {
  await store.write((tx) => changeCell(tx, store, cell, () => qty));
}

export async function stepSwapQuantity(store: Store, cell: SwapCell, by: 1 | -1): Promise<void> {
  await store.write((tx) => changeCell(tx, store, cell, (qty) => qty + by));
}
