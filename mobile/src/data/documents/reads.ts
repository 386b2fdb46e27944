import {
  decimal,
  distinct,
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  idsOf,
  isStanding,
  originsOf,
  quantityLeft,
  type DocumentLine,
  type LineOrigin,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';

import { outbox } from '@/data/outbox/tables';
import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';

import { isItsFailedItem, isUnsettledRejection } from './conditions';
import { documents } from './tables';

const RECENT_PURCHASES = 5;

const stands = ne(documents.state, 'rejected');

export interface StoredDocument extends RegisteredDocument {
  undone: boolean;
  /** Why the server wouldn't take it, while it waits for a Retry. */
  sendError: string | null;
}

export async function readDocument(db: Db, id: string): Promise<StoredDocument | null> {
  const [document] = await db
    .select({ ...getTableColumns(documents), sendError: outbox.lastError })
    .from(documents)
    .leftJoin(outbox, isItsFailedItem)
    .where(eq(documents.id, id));
  return document ?? null;
}

/** Whether it was rejected, and still waits to be replaced or undone. */
export async function isUnsettled(db: Db, id: string): Promise<boolean> {
  return (await db.$count(documents, and(eq(documents.id, id), isUnsettledRejection))) > 0;
}

/** The rejected document that this one replaces, then the one that that replaced, and so on. */
export async function readReplacedBy(
  db: Db,
  { replacesDocumentId }: Pick<RegisteredDocument, 'replacesDocumentId'>,
): Promise<StoredDocument[]> {
  const original = replacesDocumentId && (await readDocument(db, replacesDocumentId));
  return original ? [original, ...(await readReplacedBy(db, original))] : [];
}

/** The returns that stand against a sale, and against any rejected sale that it replaced. */
export async function readReturnsFrom(
  db: Db,
  sale: Pick<RegisteredDocument, 'id' | 'replacesDocumentId'>,
): Promise<RegisteredDocument[]> {
  const saleIds = idsOf([sale, ...(await readReplacedBy(db, sale))]);
  return db
    .select()
    .from(documents)
    .where(and(isOneOf(documents.correctsDocumentId, saleIds), stands));
}

/** The document itself or, if it was rejected and copied, the last copy that took its place. */
export async function readLatestVersion(db: Db, id: string): Promise<StoredDocument | null> {
  const [copy] = await db
    .select({ id: documents.id })
    .from(documents)
    .where(eq(documents.replacesDocumentId, id));
  return copy ? readLatestVersion(db, copy.id) : readDocument(db, id);
}

/** A copy's lines have new ids, so a return from before the copy finds its line by product. */
export function soldLineFor(
  returned: DocumentLine,
  { lines }: RegisteredDocument,
): DocumentLine | undefined {
  const { correctsLineId, productId, isFree } = returned;
  return (
    lines.find((line) => line.id === correctsLineId) ??
    lines.find((line) => line.productId === productId && line.isFree === isFree)
  );
}

/** Each line of a sale, with what has been returned of it. */
export async function readOriginsOf(db: Db, sale: RegisteredDocument): Promise<LineOrigin[]> {
  const returned = (await readReturnsFrom(db, sale))
    .flatMap(({ lines }) => lines)
    .map((line) => ({ ...line, correctsLineId: soldLineFor(line, sale)?.id ?? null }));
  return originsOf(sale.lines, returned);
}

/** The lines that can still be returned. None for a document that isn't a standing sale. */
export async function readReturnable(db: Db, saleId: string): Promise<LineOrigin[]> {
  const sale = await readDocument(db, saleId);
  if (!sale || !isStanding(sale) || DOCUMENT_TYPES[sale.type].money !== 'charge') return [];

  const origins = await readOriginsOf(db, sale);
  return origins.filter((origin) => decimal(quantityLeft(origin)).gt(0));
}

/** The ids of the products on the customer's last few sales and orders, the latest first. */
export async function readBoughtLast(db: Db, customerId: string): Promise<string[]> {
  const sellingTypes = DOCUMENT_TYPE_NAMES.filter((type) => DOCUMENT_TYPES[type].lines === 'sold');
  const purchases = await db
    .select({ lines: documents.lines })
    .from(documents)
    .where(and(eq(documents.customerId, customerId), isOneOf(documents.type, sellingTypes), stands))
    .orderBy(desc(documents.issueDate), desc(documents.createdAt))
    .limit(RECENT_PURCHASES);

  const paidLines = purchases.flatMap(({ lines }) => lines).filter((line) => !line.isFree);
  return distinct(paidLines.map((line) => line.productId));
}
