import { readInstallation } from '@/data/account/reads';
import { startAsNewDevice } from '@/data/account/startAsNewDevice';
import type { Store } from '@/data/store';
import type { KeyValueStore } from '@/devices/types';

// An iPhone's backup holds the database but not the preferences. A database whose id isn't noted
// in them is therefore a restored copy, and its counters may be behind what the server has seen.
const noteKey = (deviceId: string) => `made-here-${deviceId}`;

export async function wasMadeHere(preferences: KeyValueStore, deviceId: string): Promise<boolean> {
  return (await preferences.get(noteKey(deviceId))) !== null;
}

/** The id that the server knows this database by. A new or restored database gets a new one. */
export async function ensureDeviceId(store: Store, preferences: KeyValueStore): Promise<string> {
  const known = await readInstallation(store.db);
  if (known && (await wasMadeHere(preferences, known.deviceId))) return known.deviceId;

  const deviceId = await startAsNewDevice(store);
  await preferences.set(noteKey(deviceId), 'yes');
  return deviceId;
}
