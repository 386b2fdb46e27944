import { messageOf } from '@/utils/messageOf';

const SQLITE_FULL = 'database or disk is full';

const FULL = "The phone's storage is full, so this wasn't saved. Free some space and try again.";
const FAILED = "The phone's storage failed. Try again, and restart the app if it goes on.";

/** Rethrows a failure of SQLite in words for the rep. */
export function throwStorageError(cause: unknown): never {
  if (messageOf(cause).includes(SQLITE_FULL)) throw new Error(FULL, { cause });

  console.error('SQLite failed', cause);
  throw new Error(FAILED, { cause });
}
