import type { CompanySettings } from '../contracts';
import {
  decimal,
  divideToCent,
  lessPercent,
  ONE,
  percentOf,
  roundToCent,
  toAmount,
  type Decimal,
  type Exact,
} from '../money';

export type MarginRule = Pick<CompanySettings, 'marginType' | 'minMarginPct'>;

/** A normal margin is a share of the cost, and a commercial one a share of the price. */
export function isBelowMargin(price: Exact, cost: Decimal, rule: MarginRule): boolean {
  const base = rule.marginType === 'normal' ? decimal(cost) : price;
  return price.minus(cost).lt(percentOf(base, rule.minMarginPct));
}

/** The lowest net price in whole cents that keeps the margin. */
export function minimumPrice(cost: Decimal, rule: MarginRule): Decimal {
  const nearest =
    rule.marginType === 'normal'
      ? roundToCent(percentOf(decimal(cost), rule.minMarginPct).plus(cost))
      : divideToCent(cost, lessPercent(ONE, rule.minMarginPct));
  return toAmount(isBelowMargin(nearest, cost, rule) ? nearest.plus('0.01') : nearest);
}
