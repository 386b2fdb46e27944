import Papa from 'papaparse';

import { unreadable } from './problems';
import type { Cell, Table } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const CHARACTERS_TO_FIND_HEADER = 200_000;

function decode(bytes: Buffer, encoding: string): string {
  try {
    // Without `stream`, some Node releases take windows-1252 for Latin-1 and lose € and curly quotes.
    return new TextDecoder(encoding).decode(bytes, { stream: encoding !== 'utf-8' });
  } catch {
    throw unreadable(`"${encoding}" is not an encoding. Try windows-1252, windows-1250 or utf-16.`);
  }
}

/** The delimiter is the one under which `scoreOf` finds the best header. */
export function readCsv(
  bytes: Buffer,
  encoding: string,
  scoreOf: (rows: Cell[][]) => number,
): Table {
  const text = decode(bytes, encoding).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw unreadable(
      `The file is not ${encoding} text. For "Unicode text" give --encoding utf-16. Otherwise save it as CSV or XLSX.`,
    );
  }

  const opening = text.slice(0, CHARACTERS_TO_FIND_HEADER);
  const scores = DELIMITERS.map((delimiter) =>
    scoreOf(Papa.parse<string[]>(opening, { delimiter }).data),
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';

  const {
    data: rows,
    errors: [error],
  } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (error) {
    throw unreadable(
      `Row ${(error.row ?? 0) + 1}: a quotation mark is out of place or never closed. Inside a quoted cell, write it twice.`,
    );
  }
  return { rows, delimiter };
}
