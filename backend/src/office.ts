import { Command } from 'commander';

import { companyCommand } from './cli/company';
import { exportCommand } from './cli/export';
import { importCommand } from './cli/import';
import { reportFailure } from './cli/reportFailure';
import { userCommand } from './cli/user';
import { warehouseCommand } from './cli/warehouse';

await new Command('office')
  .description('Administers the Vanround database at DATABASE_URL.')
  .addCommand(companyCommand())
  .addCommand(warehouseCommand())
  .addCommand(userCommand())
  .addCommand(importCommand())
  .addCommand(exportCommand())
  .parseAsync()
  .catch(reportFailure);
