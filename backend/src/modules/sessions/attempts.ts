import { eq, lt, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { onlyRow } from '../../db/sql';
import { Refusal } from '../../refusals';
import { sha256 } from '../../secrets';
import { signInAttempts } from './tables';

// Attempts are counted per account, because a whole depot shares one address, and in the database,
// because several backends may share it.

export const MAX_ATTEMPTS = 10;
const WINDOW_MINUTES = 5;

/** Counts before the password is checked, so that guesses made at once can't pass the limit. */
export async function countAttempt(db: Db, account: string): Promise<void> {
  await db.delete(signInAttempts).where(lt(signInAttempts.expiresAt, sql`now()`));
  const rows = await db
    .insert(signInAttempts)
    .values({
      accountHash: sha256(account),
      count: 1,
      expiresAt: sql`now() + make_interval(mins => ${WINDOW_MINUTES})`,
    })
    .onConflictDoUpdate({
      target: signInAttempts.accountHash,
      set: { count: sql`${signInAttempts.count} + 1` },
    })
    .returning({ count: signInAttempts.count });

  if (onlyRow(rows).count > MAX_ATTEMPTS) {
    const reason = `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`;
    throw new Refusal(429, 'too_many_attempts', reason);
  }
}

export async function forgetAttempts(db: Db, account: string): Promise<void> {
  await db.delete(signInAttempts).where(eq(signInAttempts.accountHash, sha256(account)));
}
