import { isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { unreadable } from './problems';
import type { Cell, Table } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const CHARACTERS_TO_FIND_HEADER = 200_000;

/** A NUL, or the mark that stands for a byte which the encoding doesn't have. */
const NOT_TEXT = /[\0\uFFFD]/;

/** Read as windows-1252, as browsers do: most files so named are, and would lose € and ’. */
const LATIN_1 = /^(latin-?1|iso[-_]?8859-?1)$/i;

/** Papa keeps the quotes of a cell that was typed after a space, as in `1, "Tea"`. */
const QUOTED_AFTER_SPACE = /^ +"([^"]*)" *$/;

function decode(bytes: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding)) {
    throw unreadable(`"${encoding}" is not an encoding. Try windows-1252, windows-1250 or utf-16.`);
  }

  const text = iconv.decode(bytes, LATIN_1.test(encoding) ? 'windows-1252' : encoding);
  // Sound UTF-8 may hold the mark itself, which matters only in a cell that is read.
  const faultAt = isUtf8(bytes) ? text.indexOf('\0') : text.search(NOT_TEXT);
  if (faultAt < 0) return text;

  const line = text.slice(0, faultAt).split('\n').length;
  throw unreadable(
    `Line ${line} is not ${encoding} text. Save the file as CSV UTF-8 or XLSX, or name its encoding, such as --encoding windows-1252, or --encoding utf-16 for "Unicode text".`,
  );
}

function parse(text: string, delimiter: string) {
  return Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    transform: (cell) => cell.replace(QUOTED_AFTER_SPACE, '$1'),
  });
}

/** The delimiter is the one under which `scoreOf` finds the best header. */
export function readCsv(
  bytes: Buffer,
  encoding: string,
  scoreOf: (rows: Cell[][]) => number,
): Table {
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');

  const opening = text.slice(0, CHARACTERS_TO_FIND_HEADER);
  const scores = DELIMITERS.map((delimiter) => scoreOf(parse(opening, delimiter).data));
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';

  const { data: rows, errors } = parse(text, delimiter);
  const [error] = errors;
  if (error) {
    throw unreadable(
      `Row ${(error.row ?? 0) + 1}: a quotation mark is out of place or never closed. Inside a quoted cell, write it twice.`,
    );
  }
  return { rows, delimiter };
}
