import {
  DOCUMENT_TYPES,
  idsOf,
  isStanding,
  packagingNeededFor,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, eq, gte, isNull, or } from 'drizzle-orm';

import { isMadeFrom } from '@/data/documents/conditions';
import { readDocument, readReplacedBy } from '@/data/documents/reads';
import { documents } from '@/data/documents/tables';
import { changeCell } from '@/data/packaging/changeSwap';
import { readProducts } from '@/data/products/reads';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { findDraftMadeFrom, readHeader } from './stored';
import { drafts } from './tables';

export interface OfferedPackaging {
  packagingId: string;
  name: string;
  qty: number;
}

/** A note made from the sale or its rejected original, or one that the rep wrote by hand afterwards. */
async function hasItsNote(db: Db, sale: RegisteredDocument, customerId: string): Promise<boolean> {
  const originals = await readReplacedBy(db, sale);
  const soldAt = (originals.at(-1) ?? sale).createdAt;
  const isByHandSince = and(isNull(documents.sourceDocumentIds), gte(documents.createdAt, soldAt));
  const isItsNote = and(
    eq(documents.customerId, customerId),
    eq(documents.type, 'packagingOut'),
    or(isMadeFrom(idsOf([sale, ...originals])), isByHandSince),
  );
  return (await db.$count(documents, isItsNote)) > 0;
}

/** The packaging that went out with a sale, until its note is registered. */
export async function readPackagingOffer(
  db: Db,
  sale: RegisteredDocument,
): Promise<OfferedPackaging[]> {
  const { customerId, type, lines } = sale;
  if (!customerId || !isStanding(sale) || DOCUMENT_TYPES[type].money !== 'charge') return [];

  if (await hasItsNote(db, sale, customerId)) return [];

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

/** Adds a sale's packaging, once, to the customer's note. Returns the draft's id. */
export function startPackagingNote(store: Store, saleId: string): Promise<string> {
  return store.write(async (tx) => {
    const sale = await readDocument(tx, saleId);
    if (!sale?.customerId) throw new Error('Packaging is issued to a listed customer');

    let draftId = await findDraftMadeFrom(tx, idsOf([sale, ...(await readReplacedBy(tx, sale))]));
    if (draftId) return draftId;

    for (const { packagingId, qty } of await readPackagingOffer(tx, sale)) {
      const cell = { customerId: sale.customerId, side: 'packagingOut', packagingId } as const;
      draftId = await changeCell(tx, store, cell, (entered) => entered + qty);
    }
    if (!draftId) throw new Error('This sale has no packaging left to issue');

    const covered = (await readHeader(tx, draftId)).sourceDocumentIds ?? [];
    await tx
      .update(drafts)
      .set({ sourceDocumentIds: [...covered, saleId] })
      .where(eq(drafts.id, draftId));
    return draftId;
  });
}
