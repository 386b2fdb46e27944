import { oneOffBuyerSchema, type Buyer } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Store } from '@/data/store';

import { keepsPrices, releaseKeptPrices } from './keptPrices';
import { readHeader } from './stored';
import { drafts, type DraftHeader } from './tables';

export type HeaderChange = Partial<
  Pick<DraftHeader, 'priceMode' | 'paymentMethod' | 'note' | 'deliveryDate' | 'otherWarehouseId'>
>;

export async function changeHeader(
  store: Store,
  draftId: string,
  change: HeaderChange,
): Promise<void> {
  await store.write(async (tx) => {
    if (change.priceMode && keepsPrices(await readHeader(tx, draftId))) {
      throw new Error('This draft keeps the price mode of its original');
    }
    await tx.update(drafts).set(change).where(eq(drafts.id, draftId));
  });
}

/** A listed customer, a one-off buyer, or nobody. */
export type BuyerChoice = { customerId: string } | { buyer: Buyer | null };

function partyOf(choice: BuyerChoice): Partial<DraftHeader> {
  if ('customerId' in choice) return { customerId: choice.customerId, buyer: null };
  return {
    customerId: null,
    buyer: oneOffBuyerSchema.nullable().parse(choice.buyer),
    paymentMethod: 'cash',
  };
}

/** The draft takes the new buyer's prices. What was approved for another buyer no longer holds. */
export function chooseBuyer(store: Store, draftId: string, choice: BuyerChoice): Promise<void> {
  return store.write(async (tx) => {
    const header = await readHeader(tx, draftId);
    if (header.correctsDocumentId) throw new Error('A return keeps the buyer of its sale');

    const party = partyOf(choice);
    const isSameCustomer = party.customerId === header.customerId;
    await tx
      .update(drafts)
      .set(isSameCustomer ? party : { ...party, approvals: [], sourceDocumentIds: null })
      .where(eq(drafts.id, draftId));
    if (!isSameCustomer) await releaseKeptPrices(tx, header, () => true, store.clock.now());
  });
}
