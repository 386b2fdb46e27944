import { createHash, randomBytes } from 'node:crypto';

/** A session token or an ERP key. It is too long to guess, so a fast hash is enough to store it. */
export function newSecret(): string {
  return randomBytes(32).toString('hex');
}

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
