import {
  DOCUMENT_TYPES,
  hasPrices,
  isCount,
  quotedPrice,
  uncountedQuantity,
  type DocumentType,
  type Format,
  type LineTerms,
  type PriceMode,
} from '@vanround/domain';

import type { Draft, PricedLine } from '@/data/drafts/types';

/** The list price, as in "€10.00 / pack". */
export function pricePerUnit(
  { unitNet, vatRate, unit }: LineTerms,
  priceMode: PriceMode,
  format: Format,
): string {
  return `${format.money(quotedPrice(unitNet, vatRate, priceMode))} / ${unit}`;
}

/** What the rep needs to know while typing a line's quantity. */
export function lineFacts(line: PricedLine, draft: Draft, format: Format): string {
  const inVan = format.quantity(line.inVan, line);
  if (isCount(draft)) return `Expected ${inVan}`;
  if (!hasPrices(draft)) return `${inVan} in van`;
  return `${pricePerUnit(line, draft.priceMode, format)} · ${inVan} in van`;
}

/** Whether the line takes more out of the van than it holds. */
export function isShort(line: PricedLine, type: DocumentType): boolean {
  return DOCUMENT_TYPES[type].stock === 'down' && uncountedQuantity(line).gt(line.inVan);
}

/** What on a line stands in the way of registering. */
export function obstacleOn(line: PricedLine, format: Format): string | null {
  if (line.isDiscontinued) return 'No longer sold';
  return line.minimumPrice && `Minimum is ${format.money(line.minimumPrice)} net / ${line.unit}`;
}
