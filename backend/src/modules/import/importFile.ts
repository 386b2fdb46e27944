import { groupBy } from '@vanround/domain';

import { Refusal, type Problem } from '../../refusals';
import type { Company } from '../companies/company';
import { pushBatches, type PushResult } from '../erp/push';
import type { FileProblem } from './reading/problems';
import { readRecords, type ReadOptions } from './reading/readRecords';
import type {
  AbsentRule,
  Assembly,
  CellProblem,
  ImportBatch,
  ImportSet,
  Row,
} from './sets/importSet';

const NO_SUCH_COLUMN =
  'The file has no such column, and a new item needs it. Add it, or use --map to name it or to give a fixed value';

export interface ImportOptions extends ReadOptions {
  dryRun?: boolean;
  absent?: AbsentRule;
  /** The last feed id that the file's figures include. Asked only of a file that has figures. */
  askIncludesThrough(): Promise<number>;
  onSaving?(rowCount: number): void;
}

export type ImportResult =
  | { ok: true; results: (PushResult & { label: string })[]; ignoredColumns: string[] }
  | { ok: false; problems: FileProblem[]; ignoredColumns: string[] };

function fillBlanks(rows: Row[], { fields }: ImportSet): void {
  for (const [field, { blank }] of Object.entries(fields)) {
    if (blank === undefined) continue;
    for (const { values } of rows) {
      if (values[field] === null) values[field] = blank;
    }
  }
}

/** Turns a complaint of the ERP API about an item into one about the cell that it came from. */
function traceToCell(
  { set, path: [, index, ...path], message }: Problem,
  batches: ImportBatch[],
): CellProblem[] {
  const item = batches.find((batch) => batch.set === set)?.items[Number(index)];
  return item?.cellAt ? [{ ...item.cellAt(path), message }] : [];
}

async function push(
  company: Company,
  { batches }: Assembly,
  options: { dryRun?: boolean; includesThrough?: number },
) {
  const sent = batches.map(({ set, items }) => ({
    set,
    items: items.map((item) => item.values),
    includesThrough: options.includesThrough,
  }));
  try {
    return { pushed: await pushBatches(company, sent, options), problems: [] };
  } catch (error) {
    const refused = error instanceof Refusal ? (error.problems ?? []) : [];
    const problems = refused.flatMap((problem) => traceToCell(problem, batches));
    if (problems.length === 0) throw error;
    return { pushed: [], problems };
  }
}

/** Uses the file's own headings. A missing column is reported once, at the first row that needs it. */
function inTermsOfFile(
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
function mergeProblems(unread: FileProblem[], refused: FileProblem[]): FileProblem[] {
  const cellOf = ({ row, column }: FileProblem) => `${row} ${column}`;
  const unreadCells = new Set(unread.map(cellOf));
  const further = refused.filter((problem) => !unreadCells.has(cellOf(problem)));
  return [...unread, ...further].sort((a, b) => a.row - b.row);
}

/** Stores the whole file through the ERP API's own code, or nothing if any row is bad. */
export async function importFile(
  company: Company,
  set: ImportSet,
  path: string,
  options: ImportOptions,
): Promise<ImportResult> {
  const file = await readRecords(path, set.fields, options);
  const { records: rows, columns, ignoredColumns } = file;
  if (rows.length + file.problems.length === 0)
    throw new Error('The file has no rows under its header.');

  fillBlanks(rows, set);
  const assembly = await set.assemble(rows, company, options.absent);
  const hasBadRows = file.problems.length + assembly.problems.length > 0;
  const isSound = !hasBadRows && !assembly.doubt;
  const hasFigures = set.figureField !== undefined && columns.has(set.figureField);
  const includesThrough = isSound && hasFigures ? await options.askIncludesThrough() : undefined;

  // A file with bad cells is still tried, so that one run reports all its bad rows.
  options.onSaving?.(rows.length);
  const { pushed, problems } = await push(company, assembly, {
    includesThrough,
    dryRun: options.dryRun || !isSound,
  });

  if (hasBadRows || problems.length > 0) {
    const traced = inTermsOfFile([...assembly.problems, ...problems], rows, columns);
    return { ok: false, problems: mergeProblems(file.problems, traced), ignoredColumns };
  }
  if (assembly.doubt) throw new Error(`${assembly.doubt} Nothing was imported.`);

  const results = pushed.map((result, index) => ({
    ...result,
    label: assembly.batches[index]?.label ?? '',
  }));
  return { ok: true, results, ignoredColumns };
}
