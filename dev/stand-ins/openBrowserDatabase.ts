import { openDatabase } from '@/devices/sqlite';
import type { SqliteConnection } from '@/devices/types';

/** The real driver, with plain words for the one limit that a browser adds. */
export async function openBrowserDatabase(name: string): Promise<SqliteConnection> {
  try {
    return await openDatabase(name);
  } catch (cause) {
    if (!String(cause).includes('NoModificationAllowedError')) throw cause;
    throw new Error('The preview is open in another tab. Close it, then reload this one.', {
      cause,
    });
  }
}
