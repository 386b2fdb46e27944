import { and, eq } from 'drizzle-orm';

import type { Store } from '@/data/store';

import { documents } from './tables';

/** The rep confirms that the goods and the money of a rejected document have gone back. */
export async function confirmUndone(store: Store, id: string): Promise<void> {
  const isThisRejection = and(eq(documents.id, id), eq(documents.state, 'rejected'));
  await store.write((tx) => tx.update(documents).set({ undone: true }).where(isThisRejection));
}
