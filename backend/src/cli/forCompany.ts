import { Command } from 'commander';

import type { Company } from '../modules/companies/company';
import { findCompanyByCode } from '../modules/companies/service';
import { withDatabase } from './withDatabase';

export interface CompanyOption {
  company: string;
}

export function commandForCompany(name: string, description: string): Command {
  return new Command(name)
    .description(description)
    .requiredOption('--company <code>', "the company's code");
}

export function withCompany<T>(code: string, work: (company: Company) => Promise<T>): Promise<T> {
  return withDatabase(async (database) => work(await findCompanyByCode(database, code)));
}
