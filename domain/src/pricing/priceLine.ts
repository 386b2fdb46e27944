import type { DocumentLine, PriceMode } from '../contracts';
import {
  decimal,
  divideToCent,
  lessPercent,
  ONE,
  percentOf,
  roundToCent,
  type Decimal,
  type Exact,
} from '../money';
import type { LineAmounts } from './totals';

export const PRICE_MODE_LABELS: Record<PriceMode, string> = { net: 'Net', gross: 'Gross' };

/** The exact net price of one unit, after the rebate and the manual discount. */
export function unitPriceOf(
  line: Pick<DocumentLine, 'unitNet' | 'rebatePct' | 'discountPct'>,
): Exact {
  return lessPercent(lessPercent(decimal(line.unitNet), line.rebatePct), line.discountPct);
}

function withVat(net: Exact, vatRate: Decimal): Exact {
  return net.plus(percentOf(net, vatRate));
}

/** A net unit price as the rep quotes it: with VAT and to the cent in gross mode. */
export function quotedPrice(net: Decimal | Exact, vatRate: Decimal, priceMode: PriceMode): Decimal {
  return priceMode === 'net' ? decimal(net).toFixed(4) : withVat(decimal(net), vatRate).toFixed(2);
}

/** The one place where a line's exact net amount is rounded. */
export function roundLine(exactNet: Exact, vatRate: Decimal, priceMode: PriceMode): LineAmounts {
  if (priceMode === 'gross') {
    const gross = roundToCent(withVat(exactNet, vatRate));
    const net = divideToCent(gross, withVat(ONE, vatRate));
    return amountsOf(net, gross.minus(net));
  }
  const net = roundToCent(exactNet);
  return amountsOf(net, roundToCent(percentOf(net, vatRate)));
}

export function amountsOf(net: Exact, vat: Exact): LineAmounts {
  return { lineNet: net.toFixed(2), lineVat: vat.toFixed(2), lineGross: net.plus(vat).toFixed(2) };
}

interface LinePrice {
  priceMode: PriceMode;
  netPrice: Decimal;
  qty: Decimal;
  rebatePct: Decimal;
  discountPct: Decimal;
  vatRate: Decimal;
}

/** The amounts of a line that no promotion applies to. */
export function priceLine(line: LinePrice): LineAmounts {
  const { netPrice: unitNet, rebatePct, discountPct } = line;
  const exactNet = unitPriceOf({ unitNet, rebatePct, discountPct }).times(line.qty);
  return roundLine(exactNet, line.vatRate, line.priceMode);
}
