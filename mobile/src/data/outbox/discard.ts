import { eq } from 'drizzle-orm';

import { cancelMovements } from '../figures/movements';
import type { Store } from '../store';
import { ENTITY_OUTCOMES } from './entityOutcomes';
import { isAbout } from './reads';
import { outbox } from './tables';

/** Gives up on a failed item, and on the others about its entity. Ask for the admin PIN first. */
export function discardFailedItem(store: Store, id: string): Promise<void> {
  return store.write(async (tx) => {
    const [item] = await tx.select().from(outbox).where(eq(outbox.id, id));
    if (!item?.failed) return;

    await tx.delete(outbox).where(isAbout(item));
    await cancelMovements(tx, [item.id]);
    const reason = `Discarded on the phone after this refusal: ${item.lastError}`;
    await ENTITY_OUTCOMES[item.entity].discarded?.(tx, item.entityId, reason);
  });
}
