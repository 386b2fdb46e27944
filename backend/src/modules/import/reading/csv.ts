import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { unreadable } from './problems';
import type { Cell, Table } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const CHARACTERS_TO_FIND_HEADER = 200_000;

/** Papa keeps the quotes of a cell that was typed after a space, as in `1, "Tea"`. */
const QUOTED_AFTER_SPACE = /^ +"([^"]*)" *$/;

function decode(bytes: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding)) {
    throw unreadable(`"${encoding}" is not an encoding. Try windows-1252, windows-1250 or utf-16.`);
  }

  const text = iconv.decode(bytes, encoding);
  if (text.includes('\0')) {
    throw unreadable(
      `The file is not ${encoding} text. For "Unicode text" give --encoding utf-16. Otherwise save it as CSV UTF-8 or XLSX.`,
    );
  }
  return text;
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
