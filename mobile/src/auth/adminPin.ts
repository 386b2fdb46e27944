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

export type PinCheck =
  | { kind: 'accepted' }
  | { kind: 'wrong'; triesLeft: number }
  | { kind: 'locked'; until: Date }
  | { kind: 'notSet' };

export type AdminPin = ReturnType<typeof createAdminPin>;

/** The lock doubles with each wrong try after the fifth. */
function lockLength(wrongTries: number): number {
  if (wrongTries < TRIES_BEFORE_LOCK) return 0;
  return Math.min(FIRST_LOCK_MS * 2 ** (wrongTries - TRIES_BEFORE_LOCK), LONGEST_LOCK_MS);
}

async function hashOf(pin: string, { salt, iterations }: Omit<PinHash, 'hash'>): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, hexToBytes(salt), { c: iterations, dkLen: 32 }));
}

/** The company's admin PIN, checked offline. All its reps on this phone share the lock. */
export function createAdminPin({ secureStore, clock, newId }: EngineDevices, companyCode: string) {
  const company = nameFrom(companyCode);
  const officeHash = storedValue(secureStore, `pin-hash-${company}`, pinHashSchema);
  const ownHash = storedValue(secureStore, `own-pin-hash-${company}`, pinHashSchema);
  const wrongTries = storedValue(secureStore, `pin-tries-${company}`, z.int());
  // Not the time of day, which a rep can set. So a lock starts over when the app does.
  let lockedSince = performance.now();

  /** A new PIN from the office replaces this phone's own, and lifts the lock. */
  async function takeFromOffice(latest: PinHash | null): Promise<void> {
    if (latest?.hash === (await officeHash.read())?.hash) return;
    await wrongTries.write(null);
    await ownHash.write(null);
    await officeHash.write(latest);
  }

  function lockedFor(milliseconds: number): PinCheck {
    return { kind: 'locked', until: new Date(clock.now().getTime() + milliseconds) };
  }

  async function check(pin: string): Promise<PinCheck> {
    const expected = (await ownHash.read()) ?? (await officeHash.read());
    if (!expected) return { kind: 'notSet' };

    const earlierTries = (await wrongTries.read()) ?? 0;
    const lockLeft = lockLength(earlierTries) - (performance.now() - lockedSince);
    if (lockLeft > 0) return lockedFor(lockLeft);

    // Counted as wrong until proved right, so that killing the app gives no free try.
    const tries = earlierTries + 1;
    lockedSince = performance.now();
    await wrongTries.write(tries);
    if ((await hashOf(pin, expected)) === expected.hash) {
      await wrongTries.write(null);
      return { kind: 'accepted' };
    }

    const triesLeft = TRIES_BEFORE_LOCK - tries;
    return triesLeft > 0 ? { kind: 'wrong', triesLeft } : lockedFor(lockLength(tries));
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
