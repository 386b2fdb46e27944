import { messageOf } from '@/utils/messageOf';

const SQLITE_FULL = 'database or disk is full';

/** A failure of SQLite, in words for the rep. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    const detail = messageOf(cause);
    super(
      detail.includes(SQLITE_FULL)
        ? "The phone's storage is full, so this wasn't saved. Free some space and try again."
        : `The phone's storage failed. Try again. (${detail})`,
      { cause },
    );
  }
}
