import type { Db } from '@/db/database';

import { markCashDiscarded, markCashSent } from '../cash/outcomes';
import { markDocumentRejected, markDocumentSent } from '../documents/outcomes';
import { pullAfresh } from '../pulling/pullAfresh';
import { tasks } from '../tasks/tables';
import { isAbout } from './reads';
import { outbox, type OutboxItem } from './tables';

/** What becomes of an entity when its item leaves the outbox. */
interface EntityOutcomes {
  sent?(tx: Db, entityId: string): Promise<unknown>;
  /** An entity that has this is rejected by a 422. Any other stays in the outbox as failed. */
  rejected?(tx: Db, entityId: string, reason: string): Promise<unknown>;
  discarded?(tx: Db, entityId: string, reason: string): Promise<unknown>;
}

async function rejectDocument(tx: Db, id: string, reason: string): Promise<void> {
  await markDocumentRejected(tx, id, reason);
  // The server never took the document, so it would refuse this too.
  await tx.delete(outbox).where(isAbout({ entity: 'fiscalisation', entityId: id }));
}

export const ENTITY_OUTCOMES: Record<OutboxItem['entity'], EntityOutcomes> = {
  document: {
    sent: markDocumentSent,
    rejected: rejectDocument,
    discarded: rejectDocument,
  },
  undoing: {},
  fiscalisation: {},
  cash: { sent: markCashSent, discarded: markCashDiscarded },
  // The server's row hasn't changed, so no ordinary pull would undo the discarded work.
  task: { discarded: (tx) => pullAfresh(tx, 'tasks', tasks.id) },
};
