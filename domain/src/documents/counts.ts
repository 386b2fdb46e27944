import type { DocumentLine } from '../contracts';
import { decimal, toQuantity, type Decimal } from '../money';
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
