import { quantityLeft } from '@vanround/domain';

import { readDocument, readReturnable } from '@/data/documents/reads';
import type { Store } from '@/data/store';

import { lineAtEarlierPrice } from './lineChoices';
import { insertDraft } from './startDraft';

/** Drafts the return of all that is left of a sale, or of some of its lines. Returns the draft's id. */
export function startReturn(
  store: Store,
  saleId: string,
  lineIds?: readonly string[],
): Promise<string> {
  return store.write(async (tx) => {
    const sale = await readDocument(tx, saleId);
    const returnable = await readReturnable(tx, saleId);
    if (!sale || returnable.length === 0)
      throw new Error('Nothing on this document can be returned');

    const { customerId, buyer, priceMode, paymentMethod } = sale;
    const lines = returnable
      .filter((origin) => !lineIds || lineIds.includes(origin.line.id))
      .map((origin) => lineAtEarlierPrice(origin.line, quantityLeft(origin)));
    return insertDraft(
      tx,
      store,
      { type: 'return', correctsDocumentId: saleId, customerId, buyer, priceMode, paymentMethod },
      lines,
    );
  });
}
