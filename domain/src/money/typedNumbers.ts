import { decimal, toAmount, type Decimal } from './decimal';

/** What a rep typed, as a number, or what to tell them under the field. */
export type Typed = { ok: true; value: Decimal } | { ok: false; message: string };

const LARGEST_AMOUNT = '999999999.99';
export const LARGEST_QUANTITY = '999999';

// Keypads offer a comma or a point, by the phone's region.
const TYPED_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

function refuse(message: string): Typed {
  return { ok: false, message };
}

function readNumber(text: string, noun: string, places: number, largest: Decimal): Typed {
  const trimmed = text.trim();
  if (trimmed === '') return refuse(`Enter the ${noun}`);
  if (/^[-−]/.test(trimmed)) return refuse(`The ${noun} can't be negative`);

  const match = TYPED_NUMBER.exec(trimmed);
  if (!match) return refuse(`Type the ${noun} in digits, such as ${places > 0 ? '12.50' : '12'}`);

  const [, whole, fraction = ''] = match;
  if (fraction.length > places) {
    return refuse(places > 0 ? `Use at most ${places} decimal places` : 'Enter a whole number');
  }
  const value = decimal(`0${whole}.${fraction}0`);
  if (value.gt(largest)) return refuse(`The ${noun} can't be more than ${largest}`);
  return { ok: true, value: value.toFixed() };
}

function aboveZero(typed: Typed, noun: string): Typed {
  return typed.ok && typed.value === '0' ? refuse(`The ${noun} must be more than zero`) : typed;
}

export function readTypedAmount(text: string): Typed {
  const typed = aboveZero(readNumber(text, 'amount', 2, LARGEST_AMOUNT), 'amount');
  return typed.ok ? { ok: true, value: toAmount(typed.value) } : typed;
}

/** A quantity that may be zero. Only weighted products take a fraction. */
export function readTypedCount(text: string, { weighted }: { weighted: boolean }): Typed {
  return readNumber(text, 'quantity', weighted ? 3 : 0, LARGEST_QUANTITY);
}

export function readTypedQuantity(text: string, product: { weighted: boolean }): Typed {
  return aboveZero(readTypedCount(text, product), 'quantity');
}

export function readTypedDiscount(text: string): Typed {
  return readNumber(text.trim() || '0', 'discount', 2, '100');
}
