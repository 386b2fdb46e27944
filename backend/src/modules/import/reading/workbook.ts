import { decimal } from '@vanround/domain';
import readExcelFile from 'read-excel-file/node';

import { Refusal } from '../../../refusals';
import { readCellFormats, type CellFormat } from './cellFormats';
import { checkUnpackedSize } from './files';
import { unreadable } from './problems';
import type { Cell, Table } from './types';

/** All that a spreadsheet keeps of a number. Any further digits are a float's noise. */
const SIGNIFICANT_DIGITS = 15;

interface Sheet {
  name: string;
  rows: Cell[][];
}

function numberCell(stored: string): Cell {
  const rounded = decimal(stored).prec(SIGNIFICANT_DIGITS);
  // Past that length an id has lost digits. Written as a spreadsheet shows it, it is refused as one.
  return rounded.abs().gte(`1e${SIGNIFICANT_DIGITS}`)
    ? rounded.toExponential().toUpperCase()
    : { number: rounded.toFixed() };
}

class StoredNumber {
  constructor(readonly digits: string) {}
}

function cellFrom(value: unknown): Cell {
  if (value instanceof StoredNumber) return numberCell(value.digits);
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return String(value ?? '');
}

function asShown(cell: Cell, format: CellFormat): Cell {
  if (format.kind === 'error') return '#VALUE!';
  if (typeof cell === 'string') return cell;
  if (format.kind === 'percent') return `${decimal(cell.number).times(100).toFixed()}%`;
  return cell.number.padStart(format.digits, '0');
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readExcelFile(bytes, {
      parseNumber: (digits) => new StoredNumber(digits),
    });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(cellFrom)),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      `The file can't be read as an XLSX workbook. Save it again, without a password. (${String(error)})`,
    );
  }
}

const namesOf = (sheets: Sheet[]) => sheets.map((sheet) => `"${sheet.name}"`).join(', ');

function chooseSheet(
  sheets: Sheet[],
  name: string | undefined,
  scoreOf: (rows: Cell[][]) => number,
): Sheet {
  const best = Math.max(...sheets.map((sheet) => scoreOf(sheet.rows)));
  const fitting = sheets.filter((sheet) =>
    name ? sheet.name === name : scoreOf(sheet.rows) === best,
  );
  const [chosen] = fitting;

  if (!chosen) throw unreadable(`The workbook has no sheet "${name}". It has ${namesOf(sheets)}.`);
  if (fitting.length > 1 && best > 0) {
    throw unreadable(
      `The sheets ${namesOf(fitting)} all have the columns. Choose one with --sheet.`,
    );
  }
  return chosen;
}

/** Reads the named sheet, or else the one in which `scoreOf` finds the best header. */
export async function readWorkbook(
  bytes: Buffer,
  sheetName: string | undefined,
  scoreOf: (rows: Cell[][]) => number,
): Promise<Table> {
  const sheets = await readSheets(bytes);
  const sheet = chooseSheet(sheets, sheetName, scoreOf);

  for (const format of readCellFormats(bytes, sheets.indexOf(sheet))) {
    const row = sheet.rows[format.row];
    if (row) row[format.column] = asShown(row[format.column] ?? '', format);
  }
  return { rows: sheet.rows, delimiter: null };
}
