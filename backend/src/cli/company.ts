import { Command } from 'commander';

import { createCompany, type NewCompany } from '../modules/companies/service';
import { withDatabase } from './withDatabase';

export function companyCommand(): Command {
  const command = new Command('company').description('Manage companies.');

  command
    .command('add')
    .description('Add a company and print its ERP key.')
    .requiredOption('--code <code>', 'what its reps type at sign-in')
    .requiredOption('--name <name>', 'its legal name')
    .requiredOption('--currency <code>', 'such as EUR')
    .requiredOption('--time-zone <zone>', 'such as Europe/Dublin')
    .option('--locale <locale>', 'how numbers and dates are written, such as en-IE')
    .action(async (company: NewCompany) => {
      const erpKey = await withDatabase(({ db }) => createCompany(db, company));
      console.log(`Added ${company.name}. Keep its ERP key safe, as it is shown only once:`);
      console.log(erpKey);
    });

  return command;
}
