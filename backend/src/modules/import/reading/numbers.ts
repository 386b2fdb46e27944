import { decimal, type Decimal } from '@vanround/domain';

import { BadCell } from './problems';
import { textOf, type Cell, type Notation } from './types';

const WRITTEN_WITH = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?$/,
};

const LONGEST_NUMBER = 60;
const CURRENCY_CODES = Intl.supportedValuesOf('currency').join('|');
const CURRENCY = `(?:\\p{Sc}|${CURRENCY_CODES}|zł|kr\\.?|Kč|Ft|lei)`;
const OUTER_CURRENCY = new RegExp(`(?<=^[-−(]?)${CURRENCY}\\s*|\\s*${CURRENCY}(?=\\)?$)`, 'u');

/** Longer exponents are how a spreadsheet shortens a number, and have lost digits. */
const WITH_EXPONENT = /^\d([.,]\d+)?E[+-]0?\d$/i;

/** A minus in front or behind, or an accountant's brackets. */
const NEGATIVE = /^[-−]\s*(.+)$|^(.+)-$|^\((.+)\)$/;

function readWith(mark: '.' | ',', digits: string): Decimal | null {
  const match = /\d/.test(digits) && WRITTEN_WITH[mark].exec(digits);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  return decimal(`0${whole.replace(/\D/g, '')}.${fraction}0`).toFixed();
}

function readUnsigned(digits: string, text: string, notation: Notation): Decimal | BadCell {
  if (WITH_EXPONENT.test(digits)) return decimal(digits.replace(',', '.')).toFixed();

  const { decimalMark, pointMayGroup } = notation;
  if (decimalMark) {
    const fault = `is not a number with "${decimalMark}" as its decimal mark`;
    return readWith(decimalMark, digits) ?? new BadCell(text, fault);
  }

  const withPoint = readWith('.', digits);
  const withComma = readWith(',', digits);
  const readsBothWays = withPoint !== null && withComma !== null && withPoint !== withComma;
  if (readsBothWays && (digits.includes(',') || pointMayGroup)) {
    const fault = `could be ${withPoint} or ${withComma}. Say which with --decimal-mark . or --decimal-mark ,`;
    return new BadCell(text, fault);
  }
  return withPoint ?? withComma ?? new BadCell(text, 'is not a number. Write it like 12.50');
}

function readSigned(signed: string, text: string, notation: Notation): Decimal | BadCell {
  const negative = NEGATIVE.exec(signed)?.slice(1).join('');
  const value = readUnsigned(negative ?? signed.replace(/^\+/, ''), text, notation);
  return negative && typeof value === 'string' && value !== '0' ? `-${value}` : value;
}

export function readNumber(cell: Cell, notation: Notation): Decimal | BadCell {
  if (typeof cell !== 'string') return cell.number;
  if (cell.length > LONGEST_NUMBER) return new BadCell(cell, 'is too long for a number');
  return readSigned(cell.replace(OUTER_CURRENCY, ''), cell, notation);
}

export function readPercent(cell: Cell, notation: Notation): Decimal | BadCell {
  const text = textOf(cell);
  const hasSign = text.endsWith('%');
  const digits = hasSign ? text.slice(0, -1).trim() : text;
  const value = typeof cell === 'string' ? readSigned(digits, text, notation) : cell.number;
  if (value instanceof BadCell || hasSign || !value.startsWith('0.')) return value;

  const asFraction = decimal(value).times(100).toFixed();
  return new BadCell(text, `could be ${asFraction}% or ${value}%. Write it with a % sign`);
}

/** For a column that holds both. A percent keeps its sign, as in `7.5%`. */
export function readNumberOrPercent(cell: Cell, notation: Notation): string | BadCell {
  if (!textOf(cell).endsWith('%')) return readNumber(cell, notation);

  const percent = readPercent(cell, notation);
  return percent instanceof BadCell ? percent : `${percent}%`;
}

export function readInteger(cell: Cell, notation: Notation): number | BadCell {
  const value = readNumber(cell, notation);
  if (value instanceof BadCell) return value;
  return value.includes('.') ? new BadCell(textOf(cell), 'is not a whole number') : Number(value);
}

/** A decimal comma gives such a file away. So do semicolons, unless it shows a decimal point. */
export function mayGroupWithPoints(numbers: Iterable<Cell>, delimiter: string | null): boolean {
  let hasDecimalPoint = false;
  for (const cell of numbers) {
    if (typeof cell !== 'string') continue;
    if (/,\d{1,2}(?!\d)/.test(cell)) return true;
    hasDecimalPoint ||= /\.\d{1,2}(?!\d)/.test(cell);
  }
  return delimiter === ';' && !hasDecimalPoint;
}
