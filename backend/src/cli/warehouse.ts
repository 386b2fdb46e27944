import type { Warehouse } from '@vanround/domain';
import { Command } from 'commander';

import { pushItem } from '../modules/erp/pushItem';
import { commandForCompany, withCompany, type CompanyOption } from './forCompany';

export function warehouseCommand(): Command {
  const add = commandForCompany('add', 'Add a van or a depot, or rename one.')
    .requiredOption('--id <id>', 'its id in your ERP')
    .requiredOption('--name <name>', 'what reps see')
    .action(async ({ company: code, id, name }: CompanyOption & Warehouse) => {
      const { added } = await withCompany(code, (company) =>
        pushItem(company, 'warehouses', { id, name }),
      );
      console.log(added.length > 0 ? `Added ${name}.` : `Warehouse ${id} is now called ${name}.`);
    });

  return new Command('warehouse').description('Manage warehouses.').addCommand(add);
}
