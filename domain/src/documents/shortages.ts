import type { DocumentLine } from '../contracts';
import { groupBy } from '../lists';
import { sum, toQuantity, type Decimal } from '../money';
import { uncountedQuantity } from './counts';

type WantedLine = Pick<
  DocumentLine,
  'productId' | 'name' | 'unit' | 'weighted' | 'qty' | 'countedQty'
>;

export interface Shortage extends Omit<WantedLine, 'qty' | 'countedQty'> {
  wanted: Decimal;
  available: Decimal;
  short: Decimal;
}

/** All lines of a product count together, free ones too. */
export function findShortages(
  lines: readonly WantedLine[],
  stock: ReadonlyMap<string, Decimal>,
): Shortage[] {
  const shortages: Shortage[] = [];
  for (const [productId, group] of groupBy(lines, (line) => line.productId)) {
    const wanted = sum(group.map(uncountedQuantity));
    const available = stock.get(productId) ?? '0';
    if (wanted.eq(0) || wanted.lte(available)) continue;

    const [{ name, unit, weighted }] = group;
    shortages.push({
      productId,
      name,
      unit,
      weighted,
      wanted: toQuantity(wanted),
      available: toQuantity(available),
      short: toQuantity(wanted.minus(available)),
    });
  }
  return shortages;
}
