import type { z } from 'zod';

import type { KeyValueStore } from '@/devices/types';

/** One typed value in the secure store. Writing null removes it. */
export function secret<Value>(secureStore: KeyValueStore, key: string, schema: z.ZodType<Value>) {
  return {
    async read(): Promise<Value | null> {
      const text = await secureStore.get(key);
      return text === null ? null : schema.parse(JSON.parse(text));
    },
    write(value: Value | null): Promise<void> {
      return value === null ? secureStore.remove(key) : secureStore.set(key, JSON.stringify(value));
    },
  };
}
