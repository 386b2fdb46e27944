import { readDocument } from '@/data/documents/reads';
import type { Store } from '@/data/store';

import { sameQuantities } from './lineChoices';
import { insertDraft } from './startDraft';
import { findDraftMadeFrom } from './stored';

/** Drafts the loading of what a requirement asked for. Returns the draft's id. */
export function startGoodsReceipt(store: Store, requirementId: string): Promise<string> {
  return store.write(async (tx) => {
    const begun = await findDraftMadeFrom(tx, [requirementId]);
    if (begun) return begun;

    const requirement = await readDocument(tx, requirementId);
    if (!requirement) throw new Error('This document is no longer on the phone');

    const { number, otherWarehouseId, lines } = requirement;
    return insertDraft(
      tx,
      store,
      {
        type: 'goodsReceipt',
        otherWarehouseId,
        sourceDocumentIds: [requirementId],
        note: `For requirement ${number}`,
      },
      sameQuantities(lines),
    );
  });
}
