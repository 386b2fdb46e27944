import { movements } from '../figures/tables';
import { numberSeries } from '../numbers/tables';
import { stockLevels } from '../stock/tables';
import type { Store } from '../store';
import { installation } from './tables';

/** Gives the database a new device id, and clears what was counted under the old. Work stays. */
export function startAsNewDevice(store: Store): Promise<string> {
  return store.write(async (tx) => {
    const deviceId = store.newId();
    await tx.delete(installation);
    await tx.insert(installation).values({ deviceId });

    await tx.delete(numberSeries);
    await tx.update(stockLevels).set({ appliedThrough: 0 });
    // The server may have had these under the old id. Its figures include them all once the first
    // sync has sent the outbox.
    await tx.delete(movements);
    return deviceId;
  });
}
