import { eq } from 'drizzle-orm';

import type { Store } from '../store';
import { isAbout } from './reads';
import { outbox } from './tables';

/**
 * Puts a failed item at the back of the queue. The other items about its entity move with it, so
 * that a task's edit never overtakes its creation.
 */
export function requeue(store: Store, id: string): Promise<void> {
  return store.write(async (tx) => {
    const [item] = await tx.select().from(outbox).where(eq(outbox.id, id));
    if (!item?.failed) return;

    const items = await tx.delete(outbox).where(isAbout(item)).returning();
    items.sort((a, b) => a.sequence - b.sequence);
    await tx.insert(outbox).values(
      items.map((old) => ({
        ...old,
        sequence: undefined,
        failed: false,
        attempts: 0,
        lastError: null,
      })),
    );
  });
}
