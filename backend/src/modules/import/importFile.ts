import { Refusal } from '../../refusals';
import type { Company } from '../companies/company';
import { pushBatches, type PushResult } from '../erp/push';
import type { FileProblem } from './reading/problems';
import { readRecords, type ReadOptions } from './reading/readRecords';
import type { AbsentRule, Assembly, ImportSet, Row } from './sets/importSet';
import { inTermsOfFile, mergeProblems, traceToCell } from './tracing';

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
