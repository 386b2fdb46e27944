import { openStore, type Store } from '@/data/store';
import type { EngineDevices } from '@/devices/types';

import { nameFrom } from './nameFrom';

interface Rep {
  companyCode: string;
  userId: string;
}

/**
 * Each rep who signs in on this phone has a database of their own. It stays open when their session
 * ends, so that a screen which is closing can still save what was typed.
 */
export function createRepStores(devices: EngineDevices) {
  const stores = new Map<string, Store>();

  return {
    async open(rep: Rep): Promise<Store> {
      const name = `rep-${nameFrom(rep.companyCode, rep.userId)}.db`;
      const store = stores.get(name) ?? (await openStore(devices, name));
      stores.set(name, store);
      return store;
    },
  };
}
