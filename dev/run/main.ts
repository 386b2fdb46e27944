import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';

import { loadDemo } from '../demo';
import { startNovitusSimulator } from '../novitus/simulator';
import { createScratchDatabase, openDevDatabase, PostgresUnavailable } from '../postgres/databases';
import { startSwitchboard } from '../switchboard/startSwitchboard';
import { startBackend } from './startBackend';
import { startExpo } from './startExpo';
import { welcome } from './welcome';

const { values: options } = parseArgs({ options: { scratch: { type: 'boolean' } } });

// The listeners stay on, because Ctrl-C arrives twice: from the terminal and from npm.
const interrupted = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
const cleanUps: (() => unknown)[] = [];

try {
  await run();
} catch (error) {
  console.error(error instanceof PostgresUnavailable ? error.message : error);
  process.exitCode = 1;
} finally {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
}

async function run(): Promise<void> {
  const databaseUrl = await chooseDatabase();

  const port = Number(process.env.PORT ?? (await freePortFrom(4000)));
  const host = process.env.HOST ?? '0.0.0.0';
  const backend = await startBackend({ databaseUrl, host, port });
  cleanUps.push(backend.stop);

  const demo = await loadDemo({ apiUrl: backend.url, databaseUrl });
  cleanUps.push(demo.stop);

  const fiscalPrinter = await startNovitusSimulator({ host, port: await freePortFrom(4200) });
  cleanUps.push(fiscalPrinter.stop);

  const switchboard = await startSwitchboard(fiscalPrinter, {
    host,
    port: await freePortFrom(4100),
  });
  cleanUps.push(switchboard.stop);

  const expo = startExpo(await freePortFrom(8081), {
    EXPO_PUBLIC_API_PORT: new URL(backend.url).port,
    EXPO_PUBLIC_SWITCHBOARD_PORT: String(switchboard.port),
    EXPO_PUBLIC_FISCAL_PRINTER_PORT: String(fiscalPrinter.port),
  });
  cleanUps.push(expo.stop);

  const phoneUrl = await expo.waitForPhoneUrl();
  console.log(
    welcome({
      phoneUrl,
      previewUrl: expo.previewUrl,
      apiUrl: backend.url,
      switchboardUrl: switchboard.url,
    }),
  );

  await Promise.race([interrupted, expo.exited]);
}

/** With --scratch the demo starts afresh and leaves nothing behind. */
async function chooseDatabase(): Promise<string> {
  if (!options.scratch) return openDevDatabase();
  const database = await createScratchDatabase();
  cleanUps.push(database.drop);
  return database.url;
}

function freePortFrom(first: number): Promise<number> {
  return getPort({ port: portNumbers(first, first + 20) });
}
