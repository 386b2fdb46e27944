import { DOCUMENT_TYPES } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { enqueue } from '@/data/outbox/enqueue';
import type { Store } from '@/data/store';

import { isUnsettledRejection } from './conditions';
import { readReturnsFrom } from './reads';
import { documents } from './tables';

type Confirmation = { ok: true } | { ok: false; message: string };

/**
 * The rep confirms that the goods and the money of a rejected document have gone back. The server
 * is told, so that another phone doesn't offer to register it again.
 */
export function confirmUndone(store: Store, id: string): Promise<Confirmation> {
  return store.write(async (tx) => {
    const isIt = eq(documents.id, id);
    const [document] = await tx.select().from(documents).where(and(isIt, isUnsettledRejection));
    if (!document) return { ok: true };

    const [returned] = await readReturnsFrom(tx, document);
    if (returned) {
      const message = `${returned.number} was made from it and still counts. Register a copy instead.`;
      return { ok: false, message };
    }

    await tx.update(documents).set({ undone: true }).where(isIt);
    await enqueue(
      tx,
      {
        id: store.newId(),
        entity: 'undoing',
        entityId: id,
        path: `/documents/${id}/undone`,
        body: {},
        title: `${DOCUMENT_TYPES[document.type].label} ${document.number}`,
        subtitle: 'Marked as undone',
      },
      store.clock.now(),
    );
    return { ok: true };
  });
}
