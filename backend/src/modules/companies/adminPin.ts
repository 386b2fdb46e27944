import { pbkdf2, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import type { PinHash } from '@vanround/domain';

// Phones check the PIN in JavaScript, without a JIT, while an administrator waits.
const ITERATIONS = 10_000;

async function derive(pin: string, salt: string, iterations: number): Promise<PinHash> {
  const key = await promisify(pbkdf2)(pin, Buffer.from(salt, 'hex'), iterations, 32, 'sha256');
  return { salt, iterations, hash: key.toString('hex') };
}

/** A PIN that is pushed again keeps its hash, so phones don't take it for a change by the office. */
export async function hashPin(pin: string, stored: PinHash | null): Promise<PinHash> {
  if (stored && (await derive(pin, stored.salt, stored.iterations)).hash === stored.hash)
    return stored;
  return derive(pin, randomBytes(16).toString('hex'), ITERATIONS);
}
