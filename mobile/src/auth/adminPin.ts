import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { pinHashSchema, type PinHash } from '@vanround/domain';
import { z } from 'zod';

import { storedValue } from '@/devices/storedValue';
import type { EngineDevices } from '@/devices/types';

import { nameFrom } from './nameFrom';

const TRIES_BEFORE_LOCK = 5;
const FIRST_LOCK_MS = 60_000;
const LONGEST_LOCK_MS = 24 * 60 * 60_000;

const wrongTriesSchema = z.object({ count: z.int(), lastAt: z.number() });

export type PinCheck =
  | { kind: 'accepted' }
  | { kind: 'wrong'; triesLeft: number }
  | { kind: 'locked'; until: Date }
  | { kind: 'notSet' };

export type AdminPin = ReturnType<typeof createAdminPin>;

/** The lock doubles with each wrong try after the fifth. */
function lockEnd({ count, lastAt }: z.infer<typeof wrongTriesSchema>): Date {
  const length = count < TRIES_BEFORE_LOCK ? 0 : FIRST_LOCK_MS * 2 ** (count - TRIES_BEFORE_LOCK);
  return new Date(lastAt + Math.min(length, LONGEST_LOCK_MS));
}

async function hashOf(pin: string, { salt, iterations }: Omit<PinHash, 'hash'>): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, hexToBytes(salt), { c: iterations, dkLen: 32 }));
}

/** The company's admin PIN, checked offline. All its reps on this phone share the lock. */
export function createAdminPin({ secureStore, clock, newId }: EngineDevices, companyCode: string) {
  const company = nameFrom(companyCode);
  const officeHash = storedValue(secureStore, `pin-hash-${company}`, pinHashSchema);
  const ownHash = storedValue(secureStore, `own-pin-hash-${company}`, pinHashSchema);
  const wrongTries = storedValue(secureStore, `pin-tries-${company}`, wrongTriesSchema);

  /** A new PIN from the office replaces this phone's own, and lifts the lock. */
  async function takeFromOffice(latest: PinHash | null): Promise<void> {
    if (latest?.hash === (await officeHash.read())?.hash) return;
    await wrongTries.write(null);
    await ownHash.write(null);
    await officeHash.write(latest);
  }

  async function readWrongTries(now: number) {
    const tries = (await wrongTries.read()) ?? { count: 0, lastAt: now };
    if (tries.lastAt <= now) return tries;

    // The clock was put back, which must not stretch the lock by that much.
    const fromNow = { ...tries, lastAt: now };
    await wrongTries.write(fromNow);
    return fromNow;
  }

  async function check(pin: string): Promise<PinCheck> {
    const expected = (await ownHash.read()) ?? (await officeHash.read());
    if (!expected) return { kind: 'notSet' };

    const now = clock.now().getTime();
    const earlier = await readWrongTries(now);
    if (lockEnd(earlier).getTime() > now) return { kind: 'locked', until: lockEnd(earlier) };

    // Counted as wrong until proved right, so that killing the app gives no free try.
    const tries = { count: earlier.count + 1, lastAt: now };
    await wrongTries.write(tries);
    if ((await hashOf(pin, expected)) === expected.hash) {
      await wrongTries.write(null);
      return { kind: 'accepted' };
    }

    const triesLeft = TRIES_BEFORE_LOCK - tries.count;
    return triesLeft > 0 ? { kind: 'wrong', triesLeft } : { kind: 'locked', until: lockEnd(tries) };
  }

  /** Changes the PIN on this phone. Check the current one first. */
  async function change(pin: string): Promise<void> {
    const fromOffice = await officeHash.read();
    if (!fromOffice) throw new Error('The office has to set the first PIN');

    const method = { salt: newId().replaceAll('-', ''), iterations: fromOffice.iterations };
    await ownHash.write({ ...method, hash: await hashOf(pin, method) });
  }

  return { takeFromOffice, check, change };
}
