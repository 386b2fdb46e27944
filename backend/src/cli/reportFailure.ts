import { isDatabaseUnavailable, withoutQuery } from '../db/errors';

/** Tells whoever is at the terminal what went wrong, and makes the process end as a failure. */
export function reportFailure(error: unknown): void {
  console.error(describe(error));
  process.exitCode = 1;
}

function describe(error: unknown): string {
  if (isDatabaseUnavailable(error)) {
    return 'PostgreSQL does not answer. Check that it is running, and that DATABASE_URL is right.';
  }
  const cause = withoutQuery(error);
  return cause instanceof Error ? cause.message : String(cause);
}
