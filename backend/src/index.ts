export { buildApp } from './app';
export { openDatabase, type Database } from './db/database';
export { migrate } from './db/migrate';
export { createCompany } from './modules/companies/service';
