import { createScratchDatabase } from '../../../../dev/postgres/databases';
import { migrate } from '../../db/migrate';

export async function setup(project) {
  const database = await createScratchDatabase();
  await migrate(database.url);
  project.provide('databaseUrl', database.url);
  return database.drop;
}
