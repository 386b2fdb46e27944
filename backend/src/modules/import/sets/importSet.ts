import { groupBy, type PushedSetName } from '@vanround/domain';

import type { Scope } from '../../companies/company';
import type { Field } from '../reading/types';

export interface ImportField extends Field {
  /** What a blank cell stands for, where that isn't null. */
  blank?: unknown;
}

export interface Row {
  row: number;
  /** By field. A field whose column the file lacks is absent. */
  values: Record<string, unknown>;
}

export interface Cell {
  row: number;
  field: string;
}

export interface CellProblem extends Cell {
  message: string;
}

/** An item as the ERP API takes it, which can trace the API's complaints back to the file. */
export interface ImportItem {
  values: Record<string, unknown>;
  cellAt?(path: PropertyKey[]): Cell;
}

export interface ImportBatch {
  set: PushedSetName;
  /** What the items are, in the plural. */
  label: string;
  items: ImportItem[];
}

export interface Assembly {
  batches: ImportBatch[];
  problems: CellProblem[];
  /** What the administrator has to settle before even a file without bad rows can be stored. */
  doubt?: string;
}

/** What becomes of the open items of a customer who is not in the file. */
export type AbsentRule = 'paid' | 'keep';

/** One kind of file. */
export interface ImportSet {
  fields: Record<string, ImportField>;
  /** A file with this column holds figures that the reps' work also moves. */
  figureField?: string;
  assemble(rows: Row[], scope: Scope, absent?: AbsentRule): Assembly | Promise<Assembly>;
}

export function itemFrom({ row, values }: Row): ImportItem {
  return { values, cellAt: ([field]) => ({ row, field: String(field) }) };
}

/** An item made from the rows that share `keyField`. Each gave one entry of `listField`. */
export function itemFromRows(
  rows: [Row, ...Row[]],
  values: Row['values'],
  { keyField, listField }: { keyField: string; listField: string },
): ImportItem {
  function cellAt([field, index, fieldOfEntry]: PropertyKey[]): Cell {
    if (field !== listField) return { row: rows[0].row, field: String(field) };
    const entry = rows[Number(index)];
    return entry
      ? { row: entry.row, field: String(fieldOfEntry) }
      : { row: rows[0].row, field: keyField };
  }
  return { values, cellAt };
}

/** What several rows say about one thing. A row may leave a value blank, but not contradict it. */
export function agreedValues(rows: Row[], fields: string[]) {
  const values: Row['values'] = {};
  const problems: CellProblem[] = [];

  for (const field of fields) {
    if (!rows.some((row) => field in row.values)) continue;
    const [first, ...others] = rows.filter((row) => row.values[field] !== null);
    values[field] = first?.values[field] ?? null;

    for (const { row } of others.filter((other) => other.values[field] !== values[field])) {
      problems.push({ row, field, message: `Differs from row ${first?.row}. Make them the same` });
    }
  }
  return { values, problems };
}

/** For rows that are known by more than one column. */
export function findRepeats(
  rows: Row[],
  keyOf: (row: Row) => unknown[],
  field: string,
  advice: string,
): CellProblem[] {
  const byKey = groupBy(rows, (row) => JSON.stringify(keyOf(row)));
  return [...byKey.values()].flatMap(([first, ...repeats]) =>
    repeats.map(({ row }) => ({ row, field, message: `Is also in row ${first.row}. ${advice}` })),
  );
}

export function withoutBadRows(rows: Row[], problems: CellProblem[]): Row[] {
  const badRows = new Set(problems.map(({ row }) => row));
  return rows.filter(({ row }) => !badRows.has(row));
}
