import Big from 'big.js';

/** An exact number, as it stands in JSON and SQLite. */
export type Decimal = string;

export function decimal(value: Decimal | Big): Big {
  return new Big(value);
}

/** Rounds to the cent, halves away from zero. */
export function toAmount(value: Decimal | Big): Decimal {
  // Rounding first keeps -0.001 from coming out as "-0.00".
  return decimal(value).round(2, Big.roundHalfUp).toFixed(2);
}
