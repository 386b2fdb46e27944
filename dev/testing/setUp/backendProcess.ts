import { createScratchDatabase } from '../../postgres/databases';
import { startBackend } from '../../run/startBackend';
import { openCompanyDesk } from '../companyDesk';

// The test runner disconnects when it ends, even by a crash, so no database is left behind.
const runEnded = new Promise((resolve) => process.on('disconnect', resolve).on('SIGINT', resolve));

const database = await createScratchDatabase();
try {
  const backend = await startBackend({ databaseUrl: database.url });
  const desk = await openCompanyDesk({ apiUrl: backend.url, databaseUrl: database.url });
  process.send?.(desk.url);

  await runEnded;
  await desk.close();
  await backend.stop();
} finally {
  await database.drop();
}
