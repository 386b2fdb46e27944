import { readCell } from './cells';
import type { Column } from './header';
import { BadCell, type FileProblem } from './problems';
import { textOf, type Cell, type FileRecord, type Notation, type Value } from './types';

const TOTAL_LABEL = /^(grand |sub)?totals?:?$/i;

function isKey({ required = false, kind }: Column): boolean {
  return required && kind === 'id';
}

/** Gathers rows as records, and the faults in their cells. */
export function createRowReader(columns: Column[], notation: Notation) {
  const records: FileRecord[] = [];
  const problems: FileProblem[] = [];
  const firstRows = new Map(
    columns.filter((column) => column.unique).map((column) => [column, new Map<Value, number>()]),
  );

  function findFault(column: Column, value: Value, row: number): string | null {
    const isEmpty = value === null || (Array.isArray(value) && value.length === 0);
    if (isEmpty) return column.required ? 'Is blank. Fill it in, or remove the row' : null;

    const firstRow = firstRows.get(column)?.get(value);
    if (firstRow) return `"${value}" is also in row ${firstRow}. Keep one of the two`;
    firstRows.get(column)?.set(value, row);
    return null;
  }

  function read(cells: Cell[], row: number): void {
    const values: FileRecord['values'] = {};
    const faulty: Column[] = [];

    for (const column of columns) {
      const value = readCell(column.cellIn(cells), column.kind, notation);
      values[column.name] = value instanceof BadCell ? null : value;

      const message = value instanceof BadCell ? value.message : findFault(column, value, row);
      if (!message) continue;
      problems.push({ row, column: column.heading, message });
      faulty.push(column);
    }

    if (faulty.length > 0 && cells.some((cell) => TOTAL_LABEL.test(textOf(cell)))) {
      problems.push({ row, column: null, message: 'Looks like a row of totals. If so, remove it' });
    }
    if (!faulty.some(isKey)) records.push({ row, values });
  }

  return { read, records, problems };
}
