import {
  hasPrices,
  isCount,
  quotedPrice,
  type Decimal,
  type Exact,
  type Format,
  type LineTerms,
  type PriceMode,
} from '@vanround/domain';

import type { Draft, PricedLine } from '@/data/drafts/types';

/** "€10.00 / pack" */
export function pricePerUnit(
  net: Decimal | Exact,
  { vatRate, unit }: LineTerms,
  priceMode: PriceMode,
  format: Format,
): string {
  return `${format.money(quotedPrice(net, vatRate, priceMode))} / ${unit}`;
}

/** "9.600 kg in van" */
export function vanStock(inVan: Decimal, product: LineTerms, format: Format): string {
  return `${format.quantity(inVan, product)} in van`;
}

/** What the rep needs to know while typing a line's quantity. */
export function lineFacts(line: PricedLine, draft: Draft, format: Format): string {
  if (isCount(draft)) return `Expected ${format.quantity(line.inVan, line)}`;

  const stock = vanStock(line.inVan, line, format);
  if (!hasPrices(draft)) return stock;
  return `${pricePerUnit(line.unitNet, line, draft.priceMode, format)} · ${stock}`;
}

/** What on a line stands in the way of registering. */
export function obstacleOn(line: PricedLine, format: Format): string | null {
  if (line.isDiscontinued) return 'No longer sold';
  return line.minimumPrice && `Below the minimum of ${format.money(line.minimumPrice)} net`;
}
