import type { DocumentLine } from '../contracts';
import { decimal, largerOf, toAmount, type Decimal } from '../money';
import { quotedPrice } from '../pricing';

export const MAX_FISCAL_LINES = 255;

/** A line as a fiscal printer works it out: from a gross price in whole cents. */
export interface FiscalLine extends Pick<DocumentLine, 'name' | 'unit' | 'qty'> {
  price: Decimal;
  /** Quantity × price, to the cent. */
  value: Decimal;
  /** Takes the value to the line's gross: below zero for a discount, above it after rounding. */
  adjustment: Decimal;
}

const ONE_CENT = decimal('0.01');

export function fiscalLineOf(line: DocumentLine): FiscalLine {
  const { name, unit, qty } = line;
  // A fiscal sale needs a price, so free goods cost a cent and are discounted to nothing.
  const price = largerOf(decimal(quotedPrice(line.unitNet, line.vatRate, 'gross')), ONE_CENT);
  const value = toAmount(price.times(qty));
  const adjustment = toAmount(decimal(line.lineGross).minus(value));
  return { name, unit, qty, price: toAmount(price), value, adjustment };
}
