import { randomUUID } from 'node:crypto';

import { exception, ok, type Reply } from './replies';

const MINUTE_MS = 60_000;
const LIFETIME_MS = 20 * MINUTE_MS;
const WINDOW_MS = 60 * MINUTE_MS;
const TOKENS_PER_WINDOW = 10;

function toPrinterTime(ms: number): string {
  return new Date(ms).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** A printer knows one token at a time. New ones are rationed, but refreshing the last is free. */
export function createTokens(now: () => number) {
  const issuedAt: number[] = [];
  let lockedUntil = 0;
  let current: { token: string; expiresAt: number } | null = null;

  function replace(): Reply {
    current = { token: randomUUID(), expiresAt: now() + LIFETIME_MS };
    return ok({ token: current.token, expiration_date: toPrinterTime(current.expiresAt) });
  }

  function refuseUnlessLast(authorization: string | undefined): Reply | null {
    if (!current || !authorization) return exception(401, 4, 'Token not found');
    return authorization === `Bearer ${current.token}`
      ? null
      : exception(401, 4, 'Token incorrect');
  }

  function issue(): Reply {
    const oldestCounted = issuedAt.at(-TOKENS_PER_WINDOW) ?? -Infinity;
    const allowedAt = Math.max(lockedUntil, oldestCounted + WINDOW_MS);
    if (now() < allowedAt) {
      current = null;
      const details = { allowed_refresh_date: toPrinterTime(allowedAt) };
      return exception(429, 2, 'Too many token requests', details);
    }
    issuedAt.push(now());
    return replace();
  }

  function refuseUnlessValid(authorization: string | undefined): Reply | null {
    const refusal = refuseUnlessLast(authorization);
    if (refusal || !current) return refusal;
    return now() < current.expiresAt ? null : exception(401, 4, 'Token expired');
  }

  return {
    issue,
    refuseUnlessValid,
    refresh: (authorization: string | undefined) => refuseUnlessLast(authorization) ?? replace(),
    issued: () => issuedAt.length,
    forget() {
      current = null;
    },
    expire() {
      if (current) current.expiresAt = 0;
    },
    exhaustLimit() {
      lockedUntil = now() + WINDOW_MS;
    },
  };
}
