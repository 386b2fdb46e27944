import type { Account } from '@vanround/domain';

import { pullAfresh } from '../pulling/pullAfresh';
import type { Store } from '../store';
import { readInstallation } from './reads';
import { installation } from './tables';

/** The id lives and dies with this database, as do the counters that the server knows it by. */
export function ensureDeviceId(store: Store): Promise<string> {
  return store.write(async (tx) => {
    const existing = await readInstallation(tx);
    if (existing) return existing.deviceId;

    const deviceId = store.newId();
    await tx.insert(installation).values({ deviceId });
    return deviceId;
  });
}

export async function saveSeriesCode(store: Store, seriesCode: string): Promise<void> {
  await store.write((tx) => tx.update(installation).set({ seriesCode }));
}

export async function saveLastSync(store: Store, lastSyncAt: string): Promise<void> {
  await store.write((tx) => tx.update(installation).set({ lastSyncAt }));
}

/** `moved` says that the rep has another warehouse or department, and so sees other rows. */
export function saveAccount(store: Store, account: Account): Promise<{ moved: boolean }> {
  return store.write(async (tx) => {
    const before = (await readInstallation(tx))?.account?.user ?? account.user;
    const moved =
      before.warehouseId !== account.user.warehouseId ||
      before.departmentId !== account.user.departmentId;

    await tx.update(installation).set({ account });
    if (moved) await pullAfresh(tx);
    return { moved };
  });
}
