import type { DocumentLine, Product } from '../contracts';
import { decimal, sum, toAmount, type Decimal } from '../money';
import { DOCUMENT_TYPES, type DocumentType } from './documentTypes';

export function isPackagingNote({ type }: { type: DocumentType }): boolean {
  return DOCUMENT_TYPES[type].lines === 'packaging';
}

/** One kind of packaging at one customer. `held` is their balance beforehand. */
export interface PackagingSwap {
  held: number;
  issued: number;
  accepted: number;
  deposit: Decimal;
}

export function heldAfter({ held, issued, accepted }: PackagingSwap): number {
  return held + issued - accepted;
}

/** How many more are being accepted than the customer held. It warns, and is allowed. */
export function acceptedInExcess({ held, accepted }: PackagingSwap): number {
  return Math.max(0, accepted - Math.max(0, held));
}

export function depositOf(swaps: readonly PackagingSwap[], side: 'issued' | 'accepted'): Decimal {
  return toAmount(sum(swaps.map((swap) => toAmount(decimal(swap.deposit).times(swap[side])))));
}

/** By packaging id: one for each unit sold, and one for a weighed line. */
export function packagingNeededFor(
  lines: readonly Pick<DocumentLine, 'productId' | 'qty' | 'weighted'>[],
  products: ReadonlyMap<string, Pick<Product, 'packagingId'>>,
): Map<string, number> {
  const needed = new Map<string, number>();
  for (const { productId, qty, weighted } of lines) {
    const packagingId = products.get(productId)?.packagingId;
    if (!packagingId) continue;
    needed.set(packagingId, (needed.get(packagingId) ?? 0) + (weighted ? 1 : Number(qty)));
  }
  return needed;
}
