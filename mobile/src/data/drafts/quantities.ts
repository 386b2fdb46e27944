import {
  decimal,
  quantityLeft,
  readTypedQuantity,
  type Decimal,
  type LineOrigin,
} from '@vanround/domain';

import { refuse } from './refuse';
import type { LineRefusal } from './types';

export function fitsOrigin(qty: Decimal, origin: LineOrigin): boolean {
  return decimal(qty).lte(quantityLeft(origin));
}

export function checkQuantity(
  qty: Decimal,
  product: { weighted: boolean },
  origin?: LineOrigin,
): LineRefusal | null {
  const typed = readTypedQuantity(qty, product);
  if (!typed.ok) return refuse('badQuantity', typed.message);
  if (origin && !fitsOrigin(qty, origin)) {
    return refuse('badQuantity', `The original document allows up to ${quantityLeft(origin)}`);
  }
  return null;
}
