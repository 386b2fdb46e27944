import { DOCUMENT_TYPES, isStanding } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { invalid, notFound } from '../../refusals';
import type { Write } from '../companies/company';
import type { Arrival, Booking } from '../feed/intake';
import { withIds } from '../sync/rows';
import { documents } from './tables';

/** A receipt is fiscalised once, so the item goes by the receipt's own uuid. */
export async function bookFiscalisation(
  write: Write,
  arrival: Arrival<{ fiscalisedAt: string }>,
): Promise<Booking> {
  const { id, rep, item } = arrival;
  const [receipt] = await write.db
    .update(documents)
    .set({ fiscalised: true, stamp: write.stamp })
    .where(and(withIds(write, documents, [id]), eq(documents.userId, rep.user.id)))
    .returning({ type: documents.type, number: documents.number, state: documents.state });
  if (!receipt) throw notFound('The office does not have this receipt.');
  if (!DOCUMENT_TYPES[receipt.type].isFiscal) {
    throw invalid([{ path: [], message: 'Only a receipt can be fiscalised' }]);
  }

  write.announce('documents', rep.user.id);
  return {
    arrival,
    entityId: id,
    body: { documentId: id, number: receipt.number, fiscalisedAt: item.fiscalisedAt },
    flags: isStanding(receipt) ? [] : ['receiptRejected'],
    movements: [],
  };
}
