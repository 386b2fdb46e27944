export type FieldKind =
  | 'text'
  | 'id'
  | 'idList'
  | 'textList'
  | 'number'
  | 'percent'
  | 'numberOrPercent'
  | 'integer'
  | 'date'
  | 'yesNo'
  | 'weekday';

export interface Field {
  kind: FieldKind;
  /** The file must have the column, and no row may leave it blank. */
  required?: boolean;
  unique?: boolean;
}

/** By our name for each. */
export type Fields = Record<string, Field>;

export type Value = string | number | boolean | string[] | null;

export interface FileRecord {
  /** As a spreadsheet numbers it. */
  row: number;
  /** A field that the file lacks is absent. A blank or bad cell is null, or an empty list. */
  values: Record<string, Value>;
}

/** Text as it was typed, or a number that a workbook holds as one, whose point is never in doubt. */
export type Cell = string | { number: string };

export function textOf(cell: Cell = ''): string {
  return typeof cell === 'string' ? cell.trim() : cell.number;
}

export interface Table {
  rows: Cell[][];
  /** Null for a workbook. */
  delimiter: string | null;
}

/** How the file writes what could be read in two ways. */
export interface Notation {
  decimalMark?: '.' | ',';
  dateOrder?: 'dmy' | 'mdy';
  /** Set when the rest of the file hints that 1.234 may be a thousand and more. */
  pointMayGroup?: boolean;
}
