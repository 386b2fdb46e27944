import { createInterface } from 'node:readline/promises';

import { InvalidArgumentError } from 'commander';

import type { Scope } from '../modules/companies/company';
import { readHandovers } from '../modules/import/handovers';

export function parseFeedId(text: string): number {
  if (/^\d{1,15}$/.test(text.trim())) return Number(text);
  throw new InvalidArgumentError("Give the number of an export's last item, or 0 for none.");
}

/** Guessing would either undo the reps' sales or count them twice. */
export async function askIncludesThrough(company: Scope): Promise<number> {
  const handovers = await readHandovers(company);
  if (handovers.length === 0) return 0;

  const exports = handovers.flatMap(({ acceptedAt, lastFeedId }) =>
    acceptedAt
      ? `  ${lastFeedId}: the export of ${acceptedAt.slice(0, 16).replace('T', ' ')} UTC, and all before it`
      : [],
  );
  const question = [
    "Reps have sent work that moves these figures. Which export do the file's figures include?",
    ...exports,
    '  0: none',
  ].join('\n');
  if (!process.stdin.isTTY) {
    throw new Error(`${question}\nGive that number with --includes-through. Nothing was imported.`);
  }

  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  try {
    console.error(question);
    return parseFeedId(await terminal.question('Number: '));
  } finally {
    terminal.close();
  }
}
