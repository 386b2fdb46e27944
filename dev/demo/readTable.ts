import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

/** Reads one of the CSV files in this folder. An empty cell is left out of its row. */
export function readTable<Row extends z.ZodType>(fileName: string, row: Row): z.output<Row>[] {
  const { data } = Papa.parse(readFileSync(new URL(fileName, import.meta.url), 'utf8'), {
    header: true,
    skipEmptyLines: true,
    transform: (cell) => cell || undefined,
  });
  return z.array(row).parse(data);
}
