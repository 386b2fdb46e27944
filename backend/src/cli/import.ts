import { Argument, Option, type Command } from 'commander';

import { importFile, type ImportResult } from '../modules/import/importFile';
import { describeProblem } from '../modules/import/reading/problems';
import type { ReadOptions } from '../modules/import/reading/readRecords';
import { IMPORT_SETS, type ImportSetName } from '../modules/import/sets';
import type { AbsentRule } from '../modules/import/sets/importSet';
import { commandForCompany, withCompany, type CompanyOption } from './forCompany';
import { askIncludesThrough, parseFeedId } from './includesThrough';

const ROWS_IN_LONG_FILE = 10_000;
const IDS_LISTED = 20;

interface CommandOptions extends CompanyOption, ReadOptions {
  map?: string;
  dryRun?: boolean;
  absent?: AbsentRule;
  includesThrough?: number;
}

const counted = (count: number) => count.toLocaleString('en');

export function importCommand(): Command {
  return commandForCompany('import', 'Add and update items from a CSV or XLSX file: all or none.')
    .addArgument(new Argument('<set>', 'what the file holds').choices(Object.keys(IMPORT_SETS)))
    .argument('<file>', 'a .csv or .xlsx file')
    .option('--map <file>', "a JSON file that maps the file's columns to ours")
    .option('--dry-run', 'show what would be added and changed, and write nothing')
    .option(
      '--includes-through <item>',
      'the last exported item that its figures include',
      parseFeedId,
    )
    .addOption(
      new Option('--absent <rule>', 'for open items of customers not in the file').choices([
        'paid',
        'keep',
      ]),
    )
    .option('--encoding <name>', 'of a CSV file that is not UTF-8, such as windows-1250')
    .option('--sheet <name>', 'of a workbook that has several')
    .addOption(new Option('--decimal-mark <mark>', 'settles 1,234').choices(['.', ',']))
    .addOption(new Option('--date-order <order>', 'settles 03/04/2027').choices(['dmy', 'mdy']))
    .addHelpText('after', describeColumns)
    .action(runImport);
}

function describeColumns(): string {
  const lines = Object.entries(IMPORT_SETS).map(
    ([name, { fields }]) => `  ${name}: ${Object.keys(fields).join(', ')}`,
  );
  return ['', 'Columns:', ...lines].join('\n');
}

async function runImport(set: ImportSetName, path: string, options: CommandOptions) {
  const result = await withCompany(options.company, (company) =>
    importFile(company, IMPORT_SETS[set], path, {
      ...options,
      mapPath: options.map,
      askIncludesThrough: async () => options.includesThrough ?? askIncludesThrough(company),
      onProgress: (done, total) => console.error(`Read ${counted(done)} of ${counted(total)} rows`),
      onSaving(rowCount) {
        if (rowCount >= ROWS_IN_LONG_FILE)
          console.error(`Comparing ${counted(rowCount)} rows with what is stored`);
      },
    }),
  );
  report(result, options.dryRun);
}

function report(result: ImportResult, dryRun = false): void {
  if (result.ignoredColumns.length > 0) {
    console.log(`Columns not used: ${result.ignoredColumns.join(', ')}`);
  }
  if (!result.ok) {
    const badRows = new Set(result.problems.map((problem) => problem.row)).size;
    console.error(result.problems.map(describeProblem).join('\n'));
    throw new Error(`Nothing was imported. Rows to mend: ${counted(badRows)}.`);
  }

  for (const { label, added, changed, unchanged } of result.results) {
    if (added.length + changed.length + unchanged === 0) continue;
    console.log(
      `${label}: ${counted(added.length)} added, ${counted(changed.length)} changed, ${counted(unchanged)} unchanged`,
    );
    if (dryRun) {
      listIds('Would add', added);
      listIds('Would change', changed);
    }
  }
  if (dryRun) console.log('This was a dry run, so nothing was written.');
}

function listIds(heading: string, ids: string[]): void {
  if (ids.length === 0) return;
  const rest = ids.length > IDS_LISTED ? ` and ${counted(ids.length - IDS_LISTED)} more` : '';
  console.log(`  ${heading}: ${ids.slice(0, IDS_LISTED).join(', ')}${rest}`);
}
