import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';

import { readDocument } from '../documents/reads';
import { documents } from '../documents/tables';
import { enqueue } from '../outbox/enqueue';
import type { Store } from '../store';
import { fiscalisations } from './tables';

function isUndecided(documentId: string) {
  return and(eq(fiscalisations.documentId, documentId), isNull(fiscalisations.fiscalisedAt));
}

export async function readRequestId(db: Db, documentId: string): Promise<string | null> {
  const [row] = await db
    .select()
    .from(fiscalisations)
    .where(eq(fiscalisations.documentId, documentId));
  return row?.requestId ?? null;
}

/** A receipt has one request at a time, so of two attempts made at once only one can print. */
export function rememberRequest(
  store: Store,
  documentId: string,
  requestId: string,
): Promise<void> {
  return store.write(async (tx) => {
    await tx.insert(fiscalisations).values({ documentId, requestId }).onConflictDoNothing();
    if ((await readRequestId(tx, documentId)) !== requestId) {
      throw new Error('This receipt is already being fiscalised');
    }
  });
}

/** On the printer's word or the rep's. The next attempt sends the receipt afresh. */
export async function markNotPrinted(store: Store, documentId: string): Promise<void> {
  await store.write((tx) => tx.delete(fiscalisations).where(isUndecided(documentId)));
}

/** On the printer's word or the rep's. The office is told even if it has the receipt already. */
export function markPrinted(store: Store, documentId: string): Promise<void> {
  const now = store.clock.now();
  const fiscalisedAt = now.toISOString();

  return store.write(async (tx) => {
    const decided = await tx
      .insert(fiscalisations)
      .values({ documentId, fiscalisedAt })
      .onConflictDoUpdate({
        target: fiscalisations.documentId,
        set: { fiscalisedAt },
        setWhere: isUndecided(documentId),
      })
      .returning();
    const receipt = await readDocument(tx, documentId);
    if (decided.length === 0 || !receipt) return;

    await flagFiscalised(tx, [documentId]);
    await enqueue(
      tx,
      {
        id: store.newId(),
        entity: 'fiscalisation',
        entityId: documentId,
        path: `/documents/${documentId}/fiscalisation`,
        body: { fiscalisedAt },
        title: `Fiscalisation of ${receipt.number}`,
        subtitle: receipt.buyer?.name ?? '',
      },
      now,
    );
  });
}

/** Flags those of the documents that were printed here. A pull may bring them without the flag. */
export async function flagFiscalised(tx: Db, documentIds: string[]): Promise<void> {
  const printed = tx
    .select({ id: fiscalisations.documentId })
    .from(fiscalisations)
    .where(
      and(isOneOf(fiscalisations.documentId, documentIds), isNotNull(fiscalisations.fiscalisedAt)),
    );
  await tx.update(documents).set({ fiscalised: true }).where(inArray(documents.id, printed));
}
