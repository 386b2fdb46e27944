import { DOCUMENT_TYPES, type CountState, type RegisteredDocument } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';

import { lineAtTodaysPrice, type LineChoice } from './lineChoices';
import { draftLines, type Quote } from './tables';

export function uncountedLine(quote: Quote): LineChoice {
  return { ...lineAtTodaysPrice(quote, '0'), countState: 'uncounted' };
}

/** A product that wasn't counted stays as it was, so its line is left off the document. */
export function goesOnDocument({ countState }: { countState: CountState | null }): boolean {
  return countState !== 'uncounted';
}

/** What a count under way says about this document's products no longer holds. */
export async function voidCountsOf(tx: Db, { type, lines }: RegisteredDocument): Promise<void> {
  if (DOCUMENT_TYPES[type].stock === 'none') return;

  const productIds = lines.map((line) => line.productId);
  await tx
    .update(draftLines)
    .set({ countState: 'countAgain', qty: '0' })
    .where(and(eq(draftLines.countState, 'counted'), isOneOf(draftLines.productId, productIds)));
}
