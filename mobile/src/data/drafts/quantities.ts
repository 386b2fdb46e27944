import {
  decimal,
  quantityLeft,
  readTypedCount,
  readTypedQuantity,
  type Decimal,
  type LineOrigin,
} from '@vanround/domain';

import { refuse } from './refuse';
import type { StoredLine } from './tables';
import type { LineRefusal } from './types';

export function fitsOrigin(qty: Decimal, origin: LineOrigin): boolean {
  return decimal(qty).lte(quantityLeft(origin));
}

export function checkQuantity(
  qty: Decimal,
  { seenQuote, countState }: Pick<StoredLine, 'seenQuote' | 'countState'>,
  origin?: LineOrigin,
): LineRefusal | null {
  const read = countState ? readTypedCount : readTypedQuantity;
  const typed = read(qty, seenQuote.terms);
  if (!typed.ok) return refuse('badQuantity', typed.message);
  if (origin && !fitsOrigin(qty, origin)) {
    return refuse('badQuantity', `The original document allows up to ${quantityLeft(origin)}`);
  }
  return null;
}
