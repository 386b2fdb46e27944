import { z } from 'zod';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function textField(maxLength: number) {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Contains a character that cannot be stored');
}

export function requiredTextField(maxLength: number, whenBlank = 'Must not be blank') {
  return textField(maxLength).refine((text) => text.trim() !== '', whenBlank);
}

/** An id chosen by the ERP. */
export const idField = requiredTextField(100);

/** An id made on a phone. */
export const uuidField = z.guid('Must be a uuid');

const YEAR_RANGE = 'Must be in the years 1900 to 2999';
const hasPlausibleYear = (iso: string) => iso >= '1900' && iso < '3000';

export const dateField = z.iso
  .date({ error: 'Must be a date such as 2027-01-31', abort: true })
  .refine(hasPlausibleYear, YEAR_RANGE);

export const instantField = z.iso
  .datetime({ offset: true, error: 'Must be a time such as 2027-01-31T09:30:00Z', abort: true })
  .refine(hasPlausibleYear, YEAR_RANGE);

function decimalField(pattern: RegExp, expected: string) {
  const error = `Must be ${expected}`;
  return z.string({ error }).regex(pattern, { error, abort: true });
}

export const amountField = decimalField(
  /^\d{1,12}(\.\d{1,2})?$/,
  'an amount of 0 or more with at most 12 digits and 2 decimals, such as "12.50"',
);

export const signedAmountField = decimalField(
  /^-?\d{1,12}(\.\d{1,2})?$/,
  'an amount with at most 12 digits and 2 decimals, such as "12.50"',
);

export const priceField = decimalField(
  /^\d{1,9}(\.\d{1,4})?$/,
  'a price of 0 or more with at most 9 digits and 4 decimals, such as "12.50"',
);

export const quantityField = decimalField(
  /^\d{1,9}(\.\d{1,3})?$/,
  'a quantity of 0 or more with at most 9 digits and 3 decimals, such as "1.25"',
);

export const signedQuantityField = decimalField(
  /^-?\d{1,12}(\.\d{1,3})?$/,
  'a quantity with at most 12 digits and 3 decimals, such as "1.25"',
);

/** A figure is a sum of amounts or quantities, so it can outgrow their limits. */
export const figureField = decimalField(/^-?\d+(\.\d+)?$/, 'a number');

export const appliedThroughField = z
  .int()
  .describe("The highest sequence number from this phone that the row's figures include");

export function aboveZeroField(field: z.ZodString) {
  return field.regex(/[1-9]/, 'Must be more than 0');
}

export const percentField = decimalField(
  /^(100(\.0{1,4})?|\d{1,2}(\.\d{1,4})?)$/,
  'a percent from 0 to 100, such as "23"',
);

export function hasUniqueIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}
