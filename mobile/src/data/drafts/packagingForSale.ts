import {
  DOCUMENT_TYPES,
  isStanding,
  packagingNeededFor,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, eq, gte } from 'drizzle-orm';

import { readDocument } from '@/data/documents/reads';
import { documents } from '@/data/documents/tables';
import { changeCell } from '@/data/packaging/changeSwap';
import { readProducts } from '@/data/products/reads';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

export interface OfferedPackaging {
  packagingId: string;
  name: string;
  qty: number;
}

/** The packaging that went out with a sale, until a note for that customer is registered. */
export async function readPackagingOffer(
  db: Db,
  sale: RegisteredDocument,
): Promise<OfferedPackaging[]> {
  const { customerId, type, lines, createdAt } = sale;
  if (!customerId || !isStanding(sale) || DOCUMENT_TYPES[type].money !== 'charge') return [];

  const isLaterNote = and(
    eq(documents.customerId, customerId),
    eq(documents.type, 'packagingOut'),
    gte(documents.createdAt, createdAt),
  );
  if ((await db.$count(documents, isLaterNote)) > 0) return [];

  const products = await readProducts(
    db,
    lines.map((line) => line.productId),
    null,
  );
  const needed = packagingNeededFor(lines, products);
  const kinds = await readProducts(db, [...needed.keys()], null);
  return [...needed].flatMap(([packagingId, qty]) => {
    const kind = kinds.get(packagingId);
    return kind?.isPackaging ? { packagingId, name: kind.terms.name, qty } : [];
  });
}

/** Fills in the customer's packaging note from a sale. Returns the draft's id. */
export function startPackagingNote(store: Store, saleId: string): Promise<string> {
  return store.write(async (tx) => {
    const sale = await readDocument(tx, saleId);
    if (!sale?.customerId) throw new Error('Packaging is issued to a listed customer');

    let draftId: string | undefined;
    for (const { packagingId, qty } of await readPackagingOffer(tx, sale)) {
      const cell = { customerId: sale.customerId, side: 'packagingOut', packagingId } as const;
      draftId = await changeCell(tx, store, cell, (entered) => entered || qty);
    }
    if (!draftId) throw new Error('This sale has no packaging left to issue');
    return draftId;
  });
}
