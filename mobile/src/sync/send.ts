import { sendQueued } from '@/api/calls';
import { RefusedError, UnauthorisedError } from '@/api/errors';
import type { Access } from '@/auth/auth';
import { EDIT_PAUSE_MS } from '@/data/outbox/enqueue';
import { markNextAsTried, markRefused, markSent, markUnanswered } from '@/data/outbox/outcomes';
import { readNextToSend } from '@/data/outbox/reads';
import type { OutboxItem } from '@/data/outbox/tables';
import { messageOf } from '@/utils/messageOf';

const FIRST_WAITS_MS = [30_000, 2 * 60_000];
const LATER_WAIT_MS = 10 * 60_000;

/** Why sending stopped. */
export type SendResult =
  | { kind: 'emptied' }
  | { kind: 'signedOut' }
  | { kind: 'paused'; waitMs: number }
  | { kind: 'held'; waitMs: number };

function held(attempts: number): SendResult {
  const waitMs = FIRST_WAITS_MS[attempts - 1] ?? LATER_WAIT_MS;
  return { kind: 'held', waitMs };
}

function pauseLeft({ pausedUntil }: OutboxItem, now: Date): number {
  const left = (pausedUntil ?? 0) - now.getTime();
  // More than a whole pause is left only if the phone's clock was put back.
  return left > EDIT_PAUSE_MS ? 0 : left;
}

/** Sends items in order until one has to wait. When `urgent`, edits don't wait for their pause. */
export async function sendOutbox(access: Access, urgent: boolean): Promise<SendResult> {
  const { db, clock } = access.store;
  try {
    for (;;) {
      const next = await readNextToSend(db);
      if (!next) return { kind: 'emptied' };

      const waitMs = pauseLeft(next, clock.now());
      if (waitMs > 0 && !urgent) return { kind: 'paused', waitMs };

      const reasonToStop = await sendNext(access);
      if (reasonToStop) return reasonToStop;
    }
  } catch {
    // The phone's storage failed or is full. The items are still in it, so they only have to wait.
    return held(1);
  }
}

async function sendNext({ api, store }: Access): Promise<SendResult | null> {
  const item = await markNextAsTried(store);
  if (!item) return null;

  try {
    await sendQueued(api, item);
  } catch (error) {
    if (error instanceof UnauthorisedError) return { kind: 'signedOut' };
    if (error instanceof RefusedError) {
      await markRefused(store, item, error);
      return null;
    }
    return held(await markUnanswered(store, item, messageOf(error)));
  }
  await markSent(store, item);
  return null;
}
