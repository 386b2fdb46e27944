import { erpSettingsSchema } from '@vanround/domain';
import { Command } from 'commander';

import {
  changeSettings,
  createCompany,
  replaceErpKey,
  type NewCompany,
} from '../modules/companies/service';
import { parseOrRefuse } from '../refusals';
import { commandForCompany, withCompany, type CompanyOption } from './forCompany';
import { readSecret } from './readSecret';
import { withDatabase } from './withDatabase';

export function companyCommand(): Command {
  return new Command('company')
    .description('Manage companies.')
    .addCommand(addCommand())
    .addCommand(setCommand())
    .addCommand(setPinCommand())
    .addCommand(replaceKeyCommand());
}

function addCommand(): Command {
  return new Command('add')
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
}

function setCommand(): Command {
  return commandForCompany('set', "Change some of a company's details, and show them all.")
    .option('--name <name>', 'its legal name')
    .option('--address <address>', 'as printed on documents')
    .option('--tax-id <id>', 'as printed on documents')
    .option('--bank-account <account>', 'where customers pay')
    .option('--currency <code>', 'such as EUR')
    .option('--time-zone <zone>', 'such as Europe/Dublin')
    .option('--locale <locale>', 'how numbers and dates are written, such as en-IE')
    .option('--default-price-mode <mode>', 'net or gross')
    .option('--margin-type <type>', 'normal (on the cost) or commercial (on the price)')
    .option('--min-margin-pct <percent>', 'a lower margin takes the admin PIN')
    .option('--not-done-reasons <reasons...>', 'what reps pick from when a task is not done')
    .action(async ({ company: code, ...changes }: CompanyOption) => {
      for (const [name, value] of Object.entries(await change(code, changes))) {
        console.log(`${name}: ${[value].flat().join(', ')}`);
      }
    });
}

function setPinCommand(): Command {
  return commandForCompany('set-pin', 'Set the admin PIN, from a prompt or standard input.').action(
    async ({ company: code }: CompanyOption) => {
      await change(code, { adminPin: await readSecret('Admin PIN') });
      console.log('The admin PIN is set. Phones get it when they next sync.');
    },
  );
}

function change(code: string, input: unknown) {
  const changes = parseOrRefuse(erpSettingsSchema, input);
  return withCompany(code, (company) => changeSettings(company, changes));
}

function replaceKeyCommand(): Command {
  return commandForCompany('replace-key', 'Replace the ERP key and print the new one.').action(
    async ({ company: code }: CompanyOption) => {
      const erpKey = await withCompany(code, replaceErpKey);
      console.log('The old key no longer works. Keep this one safe, as it is shown only once:');
      console.log(erpKey);
    },
  );
}
