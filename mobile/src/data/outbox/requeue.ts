import { eq } from 'drizzle-orm';

import { renumberMovements } from '../figures/movements';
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
    const afresh = { sequence: undefined, failed: false, attempts: 0, lastError: null };
    const queued = await tx
      .insert(outbox)
      .values(items.map((old) => ({ ...old, ...afresh })))
      .returning({ id: outbox.id, sequence: outbox.sequence });
    for (const each of queued) await renumberMovements(tx, each.id, each.sequence);
  });
}
