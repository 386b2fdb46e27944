import { extname } from 'node:path';

import { findLostLetter, isBlank } from './cells';
import { readCsv } from './csv';
import { readBytes } from './files';
import { findHeader, matchColumns, type Column } from './header';
import { readImportMap, type ImportMap } from './importMap';
import { mayGroupWithPoints } from './numbers';
import { unreadable, type FileProblem } from './problems';
import { createRowReader } from './rowReader';
import {
  textOf,
  type Cell,
  type FieldKind,
  type Fields,
  type FileRecord,
  type Notation,
  type Table,
} from './types';
import { readWorkbook } from './workbook';

const ROWS_BETWEEN_REPORTS = 10_000;
const NUMERIC_KINDS: FieldKind[] = ['number', 'percent', 'numberOrPercent'];

export interface ReadOptions extends Pick<Notation, 'decimalMark' | 'dateOrder'> {
  mapPath?: string;
  encoding?: string;
  sheet?: string;
  onProgress?: (done: number, total: number) => void;
}

export interface FileContents {
  /** Rows with a bad cell too, unless it is their key, so that their other cells get checked. */
  records: FileRecord[];
  problems: FileProblem[];
  /** The fields that the file or its map gives, each with the file's own heading. */
  columns: Map<string, string>;
  ignoredColumns: string[];
}

interface DataRow {
  row: number;
  cells: Cell[];
}

async function readTable(
  path: string,
  fields: Fields,
  map: ImportMap,
  options: ReadOptions,
): Promise<Table> {
  const bytes = await readBytes(path);
  const scoreOf = (rows: Cell[][]) => findHeader(rows, fields, map).score;

  if (/^\.xls[xm]$/i.test(extname(path)))
    return readWorkbook(bytes, options.sheet ?? map.sheet, scoreOf);
  return readCsv(bytes, options.encoding ?? 'utf-8', scoreOf);
}

function splitAtHeader(
  { rows }: Table,
  fields: Fields,
  map: ImportMap,
): { header: Cell[]; data: DataRow[] } {
  if (rows.every((cells) => cells.every(isBlank))) throw unreadable('The file is empty.');

  const { index, score } = findHeader(rows, fields, map);
  const header = rows[index];
  if (!header || score === 0) {
    const wanted = Object.keys(fields).flatMap((name) => map.columns[name] ?? name);
    throw unreadable(
      `The file has no header row with any of these columns: ${wanted.join(', ')}. Add one, or give a --map that names the file's own.`,
    );
  }

  for (const heading of header) {
    const fault = findLostLetter(textOf(heading));
    if (fault) throw unreadable(`The heading ${fault.message}.`);
  }

  // A report of several pages repeats its header.
  const isHeader = (cells: Cell[]) =>
    header.every((heading, place) => textOf(heading) === textOf(cells[place]));
  const firstDataRow = Math.max(index + 2, map.firstDataRow ?? 0);
  const data = rows
    .map((cells, place) => ({ row: place + 1, cells }))
    .filter(({ row, cells }) => row >= firstDataRow && !cells.every(isBlank) && !isHeader(cells));
  return { header, data };
}

function* numberCells(columns: Column[], data: DataRow[]): Iterable<Cell> {
  const numeric = columns.filter(({ kind }) => NUMERIC_KINDS.includes(kind));
  for (const column of numeric) {
    for (const { cells } of data) yield column.cellIn(cells);
  }
}

/** Reads a CSV or XLSX file as values of our fields. A fault of the whole file is thrown as a refusal. */
export async function readRecords(
  path: string,
  fields: Fields,
  options: ReadOptions = {},
): Promise<FileContents> {
  const map = await readImportMap(options.mapPath, fields);
  const table = await readTable(path, fields, map, options);
  const { header, data } = splitAtHeader(table, fields, map);
  const { columns, ignoredColumns } = matchColumns(header, fields, map);

  const { read, records, problems } = createRowReader(columns, {
    decimalMark: options.decimalMark ?? map.decimalMark,
    dateOrder: options.dateOrder ?? map.dateOrder,
    pointMayGroup: mayGroupWithPoints(numberCells(columns, data), table.delimiter),
  });

  for (const [done, { row, cells }] of data.entries()) {
    if (done > 0 && done % ROWS_BETWEEN_REPORTS === 0) options.onProgress?.(done, data.length);

    // A delimiter in an unquoted cell has shifted the rest of the row, even if its last cell is blank.
    if (table.delimiter && cells.length > header.length) {
      const message = `Has ${cells.length} cells under ${header.length} headings. Put quotes around any cell with ${JSON.stringify(table.delimiter)} in it, with no space before them, or remove a spare one`;
      problems.push({ row, column: null, message });
    } else {
      read(cells, row);
    }
  }

  const headings = new Map(columns.map(({ name, heading }) => [name, heading]));
  return { records, problems, columns: headings, ignoredColumns };
}
