import type { KeyValueStore } from '@/devices/types';

/** A browser has no keychain. The preview only ever holds a session of the demo. */
export const browserSecureStore: KeyValueStore = {
  get: async (key) => localStorage.getItem(`secure.${key}`),
  set: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secure.${key}`),
};
