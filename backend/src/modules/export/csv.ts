import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

import { LAYOUTS } from './layouts';
import type { Row } from './rows';

// Without it, Excel takes UTF-8 for the computer's own code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern misses a formula that has a line break in it.
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

function toCsv(cells: unknown[][]): string {
  return `${Papa.unparse(cells, { escapeFormulae: STARTS_A_FORMULA })}\r\n`;
}

export async function startFiles(folder: string): Promise<void> {
  for (const [name, columns] of Object.entries(LAYOUTS)) {
    await appendFile(path.join(folder, `${name}.csv`), BYTE_ORDER_MARK + toCsv([columns]));
  }
}

export async function appendRows(
  folder: string,
  items: Partial<Record<string, Row[]>>[],
): Promise<void> {
  for (const [name, columns] of Object.entries(LAYOUTS)) {
    const rows = items.flatMap((item) => item[name] ?? []);
    const cells = rows.map((row) => columns.map((column) => row[column]));
    if (cells.length > 0) await appendFile(path.join(folder, `${name}.csv`), toCsv(cells));
  }
}
