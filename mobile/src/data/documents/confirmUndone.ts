import { DOCUMENT_TYPES, isStanding } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { enqueue } from '@/data/outbox/enqueue';
import type { Store } from '@/data/store';

import { readLinkedDocuments } from './lists';
import { documents } from './tables';

type Confirmation = { ok: true } | { ok: false; message: string };

/**
 * The rep confirms that the goods and the money of a rejected document have gone back. The server
 * is told, so that another phone doesn't offer to register it again.
 */
export function confirmUndone(store: Store, id: string): Promise<Confirmation> {
  return store.write(async (tx) => {
    const standing = (await readLinkedDocuments(tx, id)).find(isStanding);
    if (standing) {
      const message = `${standing.number} was made from it and still counts. Register a copy instead.`;
      return { ok: false, message };
    }

    const [document] = await tx
      .update(documents)
      .set({ undone: true })
      .where(
        and(eq(documents.id, id), eq(documents.state, 'rejected'), eq(documents.undone, false)),
      )
      .returning({ type: documents.type, number: documents.number });
    if (!document) return { ok: true };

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
