import Big from 'big.js';

import { memoize } from '../memoize';

/** An exact number, as it stands in JSON and SQLite. */
export type Decimal = string;

/** An exact number in the middle of a calculation. */
export type Exact = Big;

export function decimal(value: Decimal | Exact): Exact {
  return typeof value === 'string' ? new Big(value) : value;
}

export const ZERO = decimal('0');
export const ONE = decimal('1');

// Reading a number costs big.js more than multiplying by it, and a company uses few percentages.
const fractionOf = memoize((percent) => decimal(percent).times('0.01'));
const fractionLeftBy = memoize((percent) => ONE.minus(fractionOf(percent)));

export function sum(values: readonly (Decimal | Exact)[]): Exact {
  let total = ZERO;
  for (const value of values) total = total.plus(value);
  return total;
}

export function percentOf(value: Exact, percent: Decimal): Exact {
  return value.times(fractionOf(percent));
}

export function lessPercent(value: Exact, percent: Decimal): Exact {
  return percent === '0' ? value : value.times(fractionLeftBy(percent));
}

export function smallerOf(a: Exact, b: Exact): Exact {
  return a.lte(b) ? a : b;
}

export function largerOf(a: Exact, b: Exact): Exact {
  return a.gte(b) ? a : b;
}

/** Halves round away from zero. */
export function roundToCent(value: Exact): Exact {
  return value.round(2, Big.roundHalfUp);
}

export function roundDown(value: Exact, places: number): Exact {
  return value.round(places, Big.roundDown);
}

export function toAmount(value: Decimal | Exact): Decimal {
  // Rounding first keeps -0.001 from coming out as "-0.00".
  return roundToCent(decimal(value)).toFixed(2);
}

/** Without trailing zeros, and never with an exponent. */
export function toQuantity(value: Decimal | Exact): Decimal {
  return decimal(value).toFixed();
}

// big.js takes the places and rounding of a division from the constructor of its dividend.
function divisionTo(places: number, rounding: Big.RoundingMode) {
  const Rounded = Big();
  Rounded.DP = places;
  Rounded.RM = rounding;
  return (dividend: Decimal | Exact, divisor: Decimal | Exact) =>
    new Big(new Rounded(dividend).div(divisor));
}

export const divideToCent = divisionTo(2, Big.roundHalfUp);
export const divideToWhole = divisionTo(0, Big.roundDown);
