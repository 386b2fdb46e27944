import { dataChangedSchema, SYNC_SETS, type SyncSet } from '@vanround/domain';

import type { Access } from '@/auth/auth';
import { readInstallation } from '@/data/account/reads';
import { discardFailedItem } from '@/data/outbox/discard';
import { requeue } from '@/data/outbox/requeue';
import { refreshStock, type StockRefresh } from '@/data/stock/refreshStock';
import type { Network } from '@/devices/types';
import type { Observable } from '@/utils/observable';

import type { Pullable } from './pull';
import { createRunner } from './runner';
import { createStatusBoard, type SyncStatus } from './status';

const EVERYTHING: Pullable[] = ['account', ...SYNC_SETS];

/** Each promise resolves when syncing has come to rest. What failed is in `status` and the outbox. */
export interface Sync {
  status: Observable<SyncStatus>;
  syncNow(): Promise<void>;
  sendNow(): Promise<void>;
  retrySet(name: SyncSet): Promise<void>;
  retryItem(id: string): Promise<void>;
  /** Ask for the admin PIN first. */
  discardItem(id: string): Promise<void>;
  /** Unlike the others, it doesn't wait for a sync that is under way. */
  refreshStock(): Promise<StockRefresh>;
  whenIdle(): Promise<void>;
  stop(): void;
}

/** From the first `syncNow` on, keeps the phone and the server in step until it is stopped. */
export async function createSync(access: Access, apiUrl: string, network: Network): Promise<Sync> {
  const installation = await readInstallation(access.store.db);
  const board = createStatusBoard({
    online: await network.isOnline(),
    lastSyncAt: installation?.lastSyncAt ?? null,
  });
  const runner = createRunner(access, board);
  let closeSocket: (() => void) | null = null;
  let stopped = false;

  function openSocket() {
    return network.openSocket({
      url: apiUrl,
      token: access.token,
      // Notices missed meanwhile are not sent again. And after a dead spot this may be the only
      // sign that the network is back, as the phone never called itself offline.
      onConnect: syncNow,
      onDataChanged(payload) {
        // A newer server may name a set that this app doesn't have.
        const notice = dataChangedSchema.safeParse(payload);
        if (notice.success) void runner.request({ pull: [notice.data.set] });
      },
      onRefused() {
        closeSocket?.();
        closeSocket = null;
        // If the office has ended the session, this call finds out.
        void runner.request({ pull: ['account'] });
      },
    });
  }

  function syncNow(): Promise<void> {
    if (!stopped) closeSocket ??= openSocket();
    return runner.request({ pull: EVERYTHING, urgent: true });
  }

  const stopWatchingStore = access.store.onCommit(() => runner.request({}));
  const stopWatchingNetwork = network.onChange((online) => {
    if (online === board.status.get().online) return;
    board.update({ online });
    if (online) void syncNow();
  });

  return {
    status: board.status,
    syncNow,
    sendNow: () => runner.request({ urgent: true }),
    retrySet: (name) => runner.request({ pull: ['account', name] }),
    async retryItem(id) {
      await requeue(access.store, id);
      await runner.request({ urgent: true });
    },
    async discardItem(id) {
      await discardFailedItem(access.store, id);
      await runner.request({ pull: EVERYTHING });
    },
    refreshStock: () => refreshStock(access.store, access.api),
    whenIdle: runner.whenIdle,
    stop() {
      stopped = true;
      runner.stop();
      stopWatchingStore();
      stopWatchingNetwork();
      closeSocket?.();
    },
  };
}
