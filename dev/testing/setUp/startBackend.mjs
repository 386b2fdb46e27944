import { fork } from 'node:child_process';

import stopBackend from './stopBackend.mjs';

/** One real backend serves the whole run. Tests stay apart by each opening a company. */
export default async function startBackend() {
  const backend = fork(new URL('backendProcess.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  process.env.COMPANY_DESK_URL = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', () => reject(new Error('The backend did not start: see above.')));
  });
  globalThis.backendProcess = backend;
  // Vitest tears down with what is returned, and Jest with the file that its config names.
  return stopBackend;
}
