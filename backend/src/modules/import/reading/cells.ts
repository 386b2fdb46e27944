import { readDate, readWeekday } from './dates';
import { readInteger, readNumber, readNumberOrPercent, readPercent } from './numbers';
import { BadCell } from './problems';
import { textOf, type Cell, type FieldKind, type Notation, type Value } from './types';

const YES = new Set(['yes', 'y', 'true', 't', '1', 'x']);
const NO = new Set(['no', 'n', 'false', 'f', '0']);

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|##+)$/;
const SHORTENED_NUMBER = /^\d([.,]\d+E\+?|E\+)\d+$/i;
/** How exports keep a spreadsheet from dropping leading zeros: ="007" or '007. */
const GUARDED_TEXT = /^="(.*)"$|^'(\+?\d[\d ]*)$/;

/** Databases export an empty value as NULL. */
export function isBlank(cell: Cell | undefined): boolean {
  const text = textOf(cell);
  return text === '' || text === 'NULL';
}

function readId(text: string): string | BadCell {
  if (!SHORTENED_NUMBER.test(text)) return text.replace(GUARDED_TEXT, '$1$2');
  return new BadCell(
    text,
    'has lost its digits in a spreadsheet. Export it again, with the column formatted as text',
  );
}

function split(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

function readIds(text: string): string[] | BadCell {
  // The comma of 5,9E+12 is no separator.
  const ids = split(text, /[|;\n]|,(?!\d+E\+)/i).map(readId);
  return ids.find((id) => id instanceof BadCell) ?? ids.filter((id) => typeof id === 'string');
}

function readYesNo(text: string): boolean | BadCell {
  const word = text.toLowerCase();
  return YES.has(word) || NO.has(word) ? YES.has(word) : new BadCell(text, 'is neither yes nor no');
}

const READERS: Record<FieldKind, (cell: Cell, notation: Notation) => Value | BadCell> = {
  text: (cell) => textOf(cell).normalize(),
  id: (cell) => readId(textOf(cell)),
  idList: (cell) => readIds(textOf(cell)),
  textList: (cell) => split(textOf(cell).normalize(), /[|\n]/),
  number: readNumber,
  percent: readPercent,
  numberOrPercent: readNumberOrPercent,
  integer: readInteger,
  date: (cell, notation) => readDate(textOf(cell), notation),
  yesNo: (cell) => readYesNo(textOf(cell)),
  weekday: (cell) => readWeekday(textOf(cell)),
};

/** A wrong encoding leaves the replacement mark, or a control character where € or ’ stood. */
export function findLostLetter(text: string): BadCell | null {
  if (!/[\uFFFD\u0080-\u009F]/.test(text)) return null;
  return new BadCell(
    text,
    "has lost a letter. Correct it, or name the file's encoding, such as --encoding windows-1252",
  );
}

export function readCell(cell: Cell, kind: FieldKind, notation: Notation = {}): Value | BadCell {
  const text = textOf(cell);
  if (isBlank(text)) return kind === 'idList' || kind === 'textList' ? [] : null;
  if (SPREADSHEET_ERROR.test(text))
    return new BadCell(text, "is a spreadsheet's error. Correct the cell");
  return findLostLetter(text) ?? READERS[kind](typeof cell === 'string' ? text : cell, notation);
}
