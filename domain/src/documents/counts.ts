import type { DocumentLine } from '../contracts';
import { decimal, smallerOf, toQuantity, type Decimal, type Exact } from '../money';
import { DOCUMENT_TYPES, type DocumentType } from './documentTypes';

/** `countAgain`: a document has moved the product since it was counted. */
export type CountState = 'uncounted' | 'counted' | 'countAgain';

export function isCount({ type }: { type: DocumentType }): boolean {
  return DOCUMENT_TYPES[type].lines === 'counted';
}

/** Counted less expected, so what is missing is below zero. */
export function differenceOf({
  qty,
  expectedQty,
}: Pick<DocumentLine, 'qty' | 'expectedQty'>): Decimal {
  return toQuantity(decimal(qty).minus(expectedQty ?? qty));
}

type MovingLine = Pick<DocumentLine, 'productId' | 'qty' | 'countedQty' | 'countedIn'>;

/** What a line still has to take from the van's stock, or add to it. */
export function uncountedQuantity({ qty, countedQty }: MovingLine): Exact {
  return decimal(qty).minus(countedQty ?? '0');
}

/** Spreads the quantities of `counted` over the lines of the same products. */
export function withCountedQuantities<Line extends MovingLine>(
  lines: readonly Line[],
  counted: readonly MovingLine[],
): Line[] {
  const countIds = new Map(counted.map((line) => [line.productId, line.countedIn]));
  const left = new Map<string, Exact>();
  for (const { productId, qty } of counted)
    left.set(productId, decimal(qty).plus(left.get(productId) ?? '0'));

  return lines.map((line) => {
    const available = left.get(line.productId);
    if (!available) return line;
    const share = smallerOf(available, decimal(line.qty));
    left.set(line.productId, available.minus(share));
    return { ...line, countedQty: toQuantity(share), countedIn: countIds.get(line.productId) };
  });
}
