import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper spells out the query's values, which must reach neither logs nor people. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

const NETWORK_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// PostgreSQL's classes for a broken connection, exhausted resources, and stopping or starting.
const SERVER_CODE = /^(08|53|57P)/;
// The driver gives its own connection errors no code.
const DRIVER_MESSAGE = /Connection terminated|when trying to connect|not queryable|timeout expired/;

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = withoutQuery(error);
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  return NETWORK_CODE.test(code) || SERVER_CODE.test(code) || DRIVER_MESSAGE.test(cause.message);
}
