import { Command } from 'commander';

import { companyCommand } from './cli/company';
import { reportFailure } from './cli/reportFailure';

await new Command('office')
  .description('Administers the Vanround database at DATABASE_URL.')
  .addCommand(companyCommand())
  .parseAsync()
  .catch(reportFailure);
