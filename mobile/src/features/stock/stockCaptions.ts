import { decimal, toQuantity, type Format } from '@vanround/domain';

import type { ProductMovement } from '@/data/stock/dayMovements';
import type { VanItem } from '@/data/stock/vanItems';

export function describePrice(
  { isPackaging, unitNet, unit, sku }: VanItem,
  format: Format,
): string {
  if (isPackaging) return `${format.money(unitNet)} deposit`;
  return [`${format.money(unitNet)} / ${unit}`, sku].filter(Boolean).join(' · ');
}

/** The quantity without its unit, which stands beside it as a label. */
export function bareQuantity({ qty, weighted }: VanItem, format: Format): string {
  return weighted ? format.weight(qty) : format.number(qty);
}

export function describeChange(
  { change, isCount }: ProductMovement,
  item: VanItem,
  format: Format,
): string {
  const size = format.quantity(toQuantity(decimal(change).abs()), item);
  if (isCount) return `Counted ${size}`;
  return decimal(change).lt(0) ? `−${size}` : `+${size}`;
}
