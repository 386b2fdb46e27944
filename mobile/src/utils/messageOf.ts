import { DrizzleQueryError } from 'drizzle-orm';

/** What to tell the rep about something that was thrown. */
export function messageOf(error: unknown): string {
  // Drizzle's own message is the SQL with its parameters.
  if (error instanceof DrizzleQueryError) return messageOf(error.cause);
  return error instanceof Error ? error.message : String(error);
}
