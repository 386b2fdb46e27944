import type { Command } from 'commander';

import type { Days } from '../modules/export/reads';
import { exportDays, exportWaiting, type Exported } from '../modules/export/service';
import { commandForCompany, withCompany, type CompanyOption } from './forCompany';

interface ExportOptions extends CompanyOption, Partial<Days> {
  out: string;
}

const KIND_LABELS = {
  document: 'Documents',
  cash: 'Cash entries',
  task: 'Tasks',
  fiscalisation: 'Fiscalisations',
};

export function exportCommand(): Command {
  return commandForCompany('export', "Write what the ERP hasn't taken as CSV files, and accept it.")
    .requiredOption('--out <folder>', 'where each export gets a new folder')
    .option('--from <date>', 'instead, copy the days from this one (2027-01-31) and accept nothing')
    .option('--to <date>', 'the last day to copy (default: the first)')
    .action(async ({ company: code, out, from, to = from }: ExportOptions) => {
      const isCopy = to !== undefined;
      const exported = await withCompany(code, (company) =>
        isCopy ? exportDays(company, out, { from, to }) : exportWaiting(company, out),
      );
      if (!exported) return console.log('There is nothing to export.');

      report(exported);
      if (isCopy) return;
      const lastId = exported.items.at(-1)?.id;
      console.log(
        `Once your ERP has booked them, import its figures with --includes-through ${lastId}`,
      );
    });
}

function report({ folder, items }: Exported): void {
  console.log(`Wrote ${folder}`);
  for (const [kind, label] of Object.entries(KIND_LABELS)) {
    console.log(`  ${label}: ${items.filter((item) => item.kind === kind).length}`);
  }
}
