import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { openStore, type Store } from '@/data/store';
import type { EngineDevices } from '@/devices/types';

interface Rep {
  companyCode: string;
  userId: string;
}

// Hashed because an ERP's user id may hold characters that a file name can't.
function databaseName({ companyCode, userId }: Rep): string {
  const digest = sha256(utf8ToBytes(JSON.stringify([companyCode, userId])));
  return `rep-${bytesToHex(digest).slice(0, 24)}.db`;
}

/**
 * Each rep who signs in on this phone has a database of their own. It stays open when their session
 * ends, so that a screen which is closing can still save what was typed.
 */
export function createRepStores(devices: EngineDevices) {
  const stores = new Map<string, Store>();

  return {
    async open(rep: Rep): Promise<Store> {
      const name = databaseName(rep);
      const store = stores.get(name) ?? (await openStore(devices, name));
      stores.set(name, store);
      return store;
    },
    async closeAll(): Promise<void> {
      for (const store of stores.values()) await store.close();
      stores.clear();
    },
  };
}
