import type { DocumentLine } from '../contracts';
import { groupBy } from '../lists';
import {
  decimal,
  divideToCent,
  largerOf,
  smallerOf,
  sum,
  toQuantity,
  ZERO,
  type Decimal,
} from '../money';
import type { LineOrigin } from './draftLines';
import { amountsOf } from './priceLine';
import { totalsOf, type LineAmounts } from './totals';

/** Each line of a sale, with what the returns that still stand have taken of it. */
export function originsOf(
  sold: readonly DocumentLine[],
  returned: readonly DocumentLine[],
): LineOrigin[] {
  const returnsByLine = groupBy(returned, (line) => line.correctsLineId);
  return sold.map((line) => {
    const returns = returnsByLine.get(line.id) ?? [];
    const { totalNet, totalVat } = totalsOf(returns);
    const qty = toQuantity(sum(returns.map((earlier) => earlier.qty)));
    return { line, taken: { qty, lineNet: totalNet, lineVat: totalVat } };
  });
}

export function quantityLeft({ line, taken }: LineOrigin): Decimal {
  return toQuantity(decimal(line.qty).minus(taken.qty));
}

/**
 * What a further `qty` of an earlier line is worth. It is the share of everything taken so far,
 * less what was already paid out, so the steps add up to the original to the cent.
 */
export function shareOf({ line, taken }: LineOrigin, qty: Decimal): LineAmounts {
  const takenInAll = decimal(taken.qty).plus(qty);

  function stillDue(whole: Decimal, paidOut: Decimal[]) {
    const share = divideToCent(takenInAll.times(whole), line.qty);
    return largerOf(share.minus(sum(paidOut)), ZERO);
  }

  const gross = stillDue(line.lineGross, [taken.lineNet, taken.lineVat]);
  const vat = smallerOf(stillDue(line.lineVat, [taken.lineVat]), gross);
  const net = gross.minus(vat);
  if (takenInAll.gt(line.qty)) return amountsOf(net, vat);

  // Two roundings can run a cent ahead on the net, which would leave the last step a negative one.
  const cappedNet = smallerOf(net, decimal(line.lineNet).minus(taken.lineNet));
  return amountsOf(cappedNet, gross.minus(cappedNet));
}
