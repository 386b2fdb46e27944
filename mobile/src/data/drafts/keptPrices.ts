import { decimal, hasPrices, toQuantity, type DocumentLine } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import { upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { markPricesSeen } from './acceptNewPrices';
import { readHeader, readSource, readStoredLines } from './stored';
import { draftLines, type DraftHeader, type StoredLine } from './tables';

/** The return of a sale and the copy of a rejected document keep the original's prices and mode. */
export function keepsPrices(header: DraftHeader): boolean {
  return hasPrices(header) && (header.correctsDocumentId ?? header.replacesDocumentId) !== null;
}

/**
 * For a draft whose buyer or bundle has changed. The chosen lines go to today's prices,
 * one line a product, and their free goods are left for today's promotions to add.
 */
export async function releaseKeptPrices(
  tx: Db,
  header: DraftHeader,
  isReleased: (earlier: DocumentLine) => boolean,
  now: Date,
): Promise<void> {
  const source = await readSource(tx, header);
  const kept: StoredLine[] = [];
  const byProduct = new Map<string, StoredLine>();

  for (const line of await readStoredLines(tx, header.id)) {
    const earlier = source?.origins.get(line.originLineId)?.line;
    if (earlier && !isReleased(earlier)) {
      kept.push(line);
    } else if (!earlier?.isFree) {
      const first = byProduct.get(line.productId);
      const qty = toQuantity(decimal(line.qty).plus(first?.qty ?? '0'));
      byProduct.set(line.productId, { ...(first ?? line), qty, originLineId: null });
    }
  }

  await tx.delete(draftLines).where(eq(draftLines.draftId, header.id));
  await upsertRows(tx, draftLines, [...kept, ...byProduct.values()]);
  await markPricesSeen(tx, header.id, now);
}

/** Call it once a line has changed or gone: the promotion that it helped to earn must be earned anew. */
export async function releasePromotionOf(tx: Db, line: StoredLine, now: Date): Promise<void> {
  if (!line.originLineId) return;
  const header = await readHeader(tx, line.draftId);
  if (header.correctsDocumentId) return;

  const earlier = (await readSource(tx, header))?.origins.get(line.originLineId)?.line;
  if (!earlier?.promotionId || earlier.isFree) return;
  await releaseKeptPrices(tx, header, (other) => other.promotionId === earlier.promotionId, now);
}
