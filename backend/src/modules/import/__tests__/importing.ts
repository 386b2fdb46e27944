import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { askIncludesThrough } from '../../../cli/includesThrough';
import { importFile } from '../importFile';
import { describeProblem } from '../reading/problems';
import { IMPORT_SETS } from '../sets';

export async function csvFile(lines: string[]): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'vanround-import-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'file.csv');
  await writeFile(path, lines.join('\n'));
  return path;
}

/** `messages` are the lines that the command would print about bad rows. */
export async function importLines({ open }, set, lines, options = {}) {
  const company = await open();
  const result = await importFile(company, IMPORT_SETS[set], await csvFile(lines), {
    askIncludesThrough: () => askIncludesThrough(company),
    ...options,
  });
  return { ...result, messages: result.ok ? [] : result.problems.map(describeProblem) };
}
