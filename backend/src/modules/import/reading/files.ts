import { readFile, stat } from 'node:fs/promises';

import { unreadable } from './problems';

const MAX_FILE_MEGABYTES = 200;

export async function readBytes(path: string): Promise<Buffer> {
  const file = await stat(path).catch(() => null);
  if (!file || file.isDirectory()) throw unreadable(`There is no file at ${path}.`);
  if (file.size > MAX_FILE_MEGABYTES * 1e6) {
    throw unreadable(
      `${path} is larger than ${MAX_FILE_MEGABYTES} MB. Split it into several files.`,
    );
  }
  return readFile(path);
}
