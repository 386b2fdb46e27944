import type { z } from 'zod';

import type { KeyValueStore } from './types';

/** One typed value in the secure store or the preferences. Writing null removes it. */
export function storedValue<Value>(store: KeyValueStore, key: string, schema: z.ZodType<Value>) {
  return {
    async read(): Promise<Value | null> {
      const text = await store.get(key);
      return text === null ? null : schema.parse(JSON.parse(text));
    },
    write(value: Value | null): Promise<void> {
      return value === null ? store.remove(key) : store.set(key, JSON.stringify(value));
    },
  };
}
