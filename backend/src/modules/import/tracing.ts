import { groupBy } from '@vanround/domain';

import type { Problem } from '../../refusals';
import type { FileProblem } from './reading/problems';
import type { CellProblem, ImportBatch, Row } from './sets/importSet';

const NO_SUCH_COLUMN =
  'The file has no such column, and a new item needs it. Add it, or use --map to name it or to give a fixed value';

/** Turns a complaint of the ERP API about an item into one about the cell that it came from. */
export function traceToCell(
  { set, path: [, index, ...path], message }: Problem,
  batches: ImportBatch[],
): CellProblem[] {
  const item = batches.find((batch) => batch.set === set)?.items[Number(index)];
  return item?.cellAt ? [{ ...item.cellAt(path), message }] : [];
}

/** Uses the file's own headings. A missing column is reported once, at the first row that needs it. */
export function inTermsOfFile(
  problems: CellProblem[],
  rows: Row[],
  headings: Map<string, string>,
): FileProblem[] {
  const valuesByRow = new Map(rows.map(({ row, values }) => [row, values]));

  return [...groupBy(problems, (problem) => problem.field)].flatMap(([field, ofField]) => {
    const column = headings.get(field);
    if (column === undefined)
      return { row: ofField[0].row, column: field, message: NO_SUCH_COLUMN };

    return ofField.map(({ row, message }) => {
      const isBlank = valuesByRow.get(row)?.[field] === null;
      return {
        row,
        column,
        message: isBlank ? 'Is blank. Fill it in, or remove the row' : message,
      };
    });
  });
}

/** By row. Of a cell that could not be read, there is nothing more to say. */
export function mergeProblems(unread: FileProblem[], refused: FileProblem[]): FileProblem[] {
  const cellOf = ({ row, column }: FileProblem) => `${row} ${column}`;
  const unreadCells = new Set(unread.map(cellOf));
  const further = refused.filter((problem) => !unreadCells.has(cellOf(problem)));
  return [...unread, ...further].sort((a, b) => a.row - b.row);
}
