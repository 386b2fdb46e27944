import {
  idsOf,
  pulledDocumentSchema,
  searchTextOf,
  type RegisteredDocument,
} from '@vanround/domain';

import { drafts } from '@/data/drafts/tables';
import { cancelMovements } from '@/data/figures/movements';
import { flagFiscalised } from '@/data/fiscal/records';
import { defineDataSet } from '@/data/pulling/dataSet';
import { isOneOf, upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { documents } from './tables';

/** Each takes the place of its draft. A pulled one still has a draft on a phone restored from a backup. */
export async function saveDocuments(
  tx: Db,
  items: (RegisteredDocument & { madeHere?: true })[],
): Promise<void> {
  const rows = items.map((document) => ({
    ...document,
    searchText: searchTextOf(document.number, document.buyer?.name ?? null),
  }));
  await upsertRows(tx, documents, rows);
  await tx.delete(drafts).where(isOneOf(drafts.id, idsOf(items)));
}

export const documentSet = defineDataSet({
  name: 'documents',
  itemSchema: pulledDocumentSchema,
  async save(tx, items) {
    await saveDocuments(tx, items);
    await cancelMovements(tx, idsOf(items.filter((document) => document.state === 'rejected')));
    await flagFiscalised(tx, idsOf(items));
  },
  remove: (tx, ids) => tx.delete(documents).where(isOneOf(documents.id, ids)),
});
