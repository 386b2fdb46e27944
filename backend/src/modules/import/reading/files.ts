import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { unzipSync } from 'fflate';

import { unreadable } from './problems';

const MAX_FILE_MEGABYTES = 200;
const MAX_UNPACKED_MEGABYTES = 500;

export async function readBytes(path: string): Promise<Buffer> {
  const file = await stat(path).catch(() => null);
  if (!file || file.isDirectory()) throw unreadable(`There is no file at ${resolve(path)}.`);
  if (file.size > MAX_FILE_MEGABYTES * 1e6) {
    throw unreadable(
      `${path} is larger than ${MAX_FILE_MEGABYTES} MB. Split it into several files.`,
    );
  }
  return readFile(path);
}

/** A small file can unpack to more than there is memory for. */
export function checkUnpackedSize(workbook: Buffer): void {
  let bytes = 0;
  unzipSync(workbook, {
    filter({ originalSize }) {
      bytes += originalSize;
      return false;
    },
  });
  if (bytes > MAX_UNPACKED_MEGABYTES * 1e6) {
    throw unreadable(
      `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save it as CSV.`,
    );
  }
}
