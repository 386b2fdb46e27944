import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { inject } from 'vitest';

/** Runs the real command and returns what it printed. It rejects if the command fails. */
export async function runOffice(command: string, input = ''): Promise<string> {
  const running = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/office.ts', ...command.split(' ')],
    { env: { ...process.env, DATABASE_URL: inject('databaseUrl') } },
  );
  running.child.stdin?.end(input);
  return (await running).stdout;
}
