import { Command } from 'commander';

import type { Company } from '../modules/companies/company';
import {
  addUser,
  findUserId,
  listUsers,
  resetPassword,
  setDisabled,
} from '../modules/users/service';
import { commandForCompany, withCompany, type CompanyOption } from './forCompany';
import { readSecret } from './readSecret';

interface UserOptions extends CompanyOption {
  username: string;
}

interface NewUserOptions extends UserOptions {
  warehouse: string;
  id?: string;
  name?: string;
  department?: string;
}

export function userCommand(): Command {
  return new Command('user')
    .description('Manage reps.')
    .addCommand(addCommand())
    .addCommand(listCommand())
    .addCommand(commandForUser('disable', 'Sign a rep out and keep them from signing in.', disable))
    .addCommand(commandForUser('enable', 'Let a disabled rep sign in again.', enable))
    .addCommand(
      commandForUser(
        'reset-password',
        'Set a new password, from a prompt or standard input, and sign the rep out.',
        reset,
      ),
    );
}

function addCommand(): Command {
  return commandForCompany('add', 'Add a rep. The password comes from a prompt or standard input.')
    .requiredOption('--username <username>', 'what they type at sign-in')
    .requiredOption('--warehouse <id>', 'the van that they sell from')
    .option('--name <name>', 'their full name')
    .option('--id <id>', 'their id in your ERP (default: the username)')
    .option('--department <id>', 'whose customers they see')
    .action(
      ({ company: code, username, id = username, name, warehouse, department }: NewUserOptions) =>
        withCompany(code, async (company) => {
          const user = { id, username, name, warehouseId: warehouse, departmentId: department };
          await addUser(company, { ...user, password: await readSecret('Password') });
          console.log(`Added ${username}.`);
        }),
    );
}

function listCommand(): Command {
  return commandForCompany('list', 'List the reps.').action(async ({ company }: CompanyOption) => {
    const rows = (await withCompany(company, listUsers)).map((user) => [
      user.username,
      user.name ?? '',
      user.id,
      user.warehouseId,
      user.departmentId ?? '',
      user.disabled ? 'disabled' : 'active',
    ]);
    const headings = ['Username', 'Name', 'Id', 'Warehouse', 'Department', 'State'];
    console.log(rows.length > 0 ? inColumns(headings, rows) : 'The company has no users yet.');
  });
}

function inColumns(headings: string[], rows: string[][]): string {
  const lines = [headings, ...rows];
  const widths = headings.map((_heading, column) =>
    Math.max(...lines.map((cells) => cells[column]?.length ?? 0)),
  );
  const padded = (cell: string, column: number) => cell.padEnd(widths[column] ?? 0);
  return lines.map((cells) => cells.map(padded).join('  ').trimEnd()).join('\n');
}

/** `change` returns what to say of the rep afterwards. */
function commandForUser(
  name: string,
  description: string,
  change: (company: Company, userId: string) => Promise<string>,
): Command {
  return commandForCompany(name, description)
    .requiredOption('--username <username>', 'what they type at sign-in')
    .action(({ company: code, username }: UserOptions) =>
      withCompany(code, async (company) => {
        console.log(username, await change(company, await findUserId(company, username)));
      }),
    );
}

async function disable(company: Company, userId: string): Promise<string> {
  await setDisabled(company, userId, true);
  return 'is disabled and signed out. Unsent work stays on their phone.';
}

async function enable(company: Company, userId: string): Promise<string> {
  await setDisabled(company, userId, false);
  return 'can sign in again.';
}

async function reset(company: Company, userId: string): Promise<string> {
  await resetPassword(company, userId, await readSecret('New password'));
  return 'has a new password and is signed out.';
}
