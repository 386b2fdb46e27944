import { z } from 'zod';

import type { KeyValueStore } from '@/devices/types';

const KEY = 'session';

const storedSessionSchema = z.object({
  token: z.string(),
  companyCode: z.string(),
  userId: z.string(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function loadSession(secureStore: KeyValueStore): Promise<StoredSession | null> {
  const text = await secureStore.get(KEY);
  return text === null ? null : storedSessionSchema.parse(JSON.parse(text));
}

export function storeSession(secureStore: KeyValueStore, session: StoredSession): Promise<void> {
  return secureStore.set(KEY, JSON.stringify(session));
}

export function forgetSession(secureStore: KeyValueStore): Promise<void> {
  return secureStore.remove(KEY);
}
