import type { Access } from '@/auth/auth';

import { pull, type Pullable } from './pull';
import { sendOutbox } from './send';
import type { StatusBoard } from './status';

interface SyncRequest {
  pull?: readonly Pullable[];
  /** Send now, even if the outbox is waiting out a pause or a failure. */
  urgent?: boolean;
}

/**
 * Runs one sync at a time: it sends, then pulls. Requests made meanwhile add up to the next one.
 * As the two never overlap, a page read before an item was sent is never stored after it.
 */
export function createRunner(access: Access, board: StatusBoard) {
  const { clock } = access.store;
  let requests: SyncRequest[] = [];
  let run: Promise<void> | null = null;
  let cancelWakeUp = () => {};
  let stopped = false;

  /** Resolves once this request, and any made meanwhile, have been served. */
  function request(wanted: SyncRequest): Promise<void> {
    if (stopped) return Promise.resolve();
    requests.push(wanted);
    if (wanted.pull) board.update({ running: true });
    run ??= serveRequests();
    return run;
  }

  async function serveRequests(): Promise<void> {
    while (requests.length > 0 && !stopped) {
      const urgent = requests.some((wanted) => wanted.urgent);
      const toPull = new Set(requests.flatMap((wanted) => wanted.pull ?? []));
      requests = [];

      await send(urgent);
      if (toPull.size > 0 && !stopped) await pull(access, board, toPull);
    }
    run = null;
    if (board.status.get().running) board.update({ running: false });
  }

  async function send(urgent: boolean): Promise<void> {
    const wasHeld = board.status.get().retryAt !== null;
    if (wasHeld && !urgent) return;

    cancelWakeUp();
    const result = await sendOutbox(access, urgent);
    if (stopped) return;

    if (result.kind === 'held') {
      const retryAt = new Date(clock.now().getTime() + result.waitMs);
      board.update({ retryAt });
      cancelWakeUp = clock.after(result.waitMs, () => request({ urgent: true }));
      return;
    }
    if (wasHeld) board.update({ retryAt: null });
    if (result.kind === 'paused') cancelWakeUp = clock.after(result.waitMs, () => request({}));
  }

  async function whenIdle(): Promise<void> {
    await run;
  }

  function stop(): void {
    stopped = true;
    cancelWakeUp();
  }

  return { request, whenIdle, stop };
}
