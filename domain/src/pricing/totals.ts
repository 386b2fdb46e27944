import { groupBy } from '../lists';
import { decimal, sum, toAmount, type Decimal } from '../money';

export interface LineAmounts {
  lineNet: Decimal;
  lineVat: Decimal;
  lineGross: Decimal;
}

export interface Totals {
  totalNet: Decimal;
  totalVat: Decimal;
  totalGross: Decimal;
}

export function totalsOf(lines: readonly LineAmounts[]): Totals {
  return {
    totalNet: toAmount(sum(lines.map((line) => line.lineNet))),
    totalVat: toAmount(sum(lines.map((line) => line.lineVat))),
    totalGross: toAmount(sum(lines.map((line) => line.lineGross))),
  };
}

/** The totals at each VAT rate, the highest rate first. */
export function vatSummaryOf(
  lines: readonly (LineAmounts & { vatRate: Decimal })[],
): (Totals & { vatRate: Decimal })[] {
  const byRate = groupBy(lines, (line) => decimal(line.vatRate).toFixed());
  return [...byRate]
    .map(([vatRate, group]) => ({ vatRate, ...totalsOf(group) }))
    .sort((a, b) => decimal(b.vatRate).cmp(a.vatRate));
}
