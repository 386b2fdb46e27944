import { buildApp } from './app';
import { reportFailure } from './cli/reportFailure';
import { readConfig } from './config';
import { migrate } from './db/migrate';

async function serve() {
  const config = readConfig(process.env);
  await migrate(config.databaseUrl);

  const app = buildApp(config);
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      app.log.info({ signal }, 'stopping');
      app.close().catch(reportFailure);
    });
  }
  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await app.close();
    throw error;
  }
}

await serve().catch(reportFailure);
