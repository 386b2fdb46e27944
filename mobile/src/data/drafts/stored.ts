import { originsOf, type LineOrigin } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import { readCustomer } from '@/data/customers/reads';
import { readDocument, readOriginsOf, type StoredDocument } from '@/data/documents/reads';
import { upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import type { LineChoice } from './lineChoices';
import { draftLines, drafts, type DraftHeader, type StoredLine } from './tables';

export async function findHeader(db: Db, draftId: string): Promise<DraftHeader | null> {
  const [header] = await db.select().from(drafts).where(eq(drafts.id, draftId));
  return header ?? null;
}

export async function findDraftMadeFrom(
  db: Db,
  documentIds: readonly string[],
): Promise<string | undefined> {
  const headers = await db.select().from(drafts);
  const made = headers.find(({ sourceDocumentIds }) =>
    sourceDocumentIds?.some((id) => documentIds.includes(id)),
  );
  return made?.id;
}

export async function readHeader(db: Db, draftId: string): Promise<DraftHeader> {
  const header = await findHeader(db, draftId);
  if (!header) throw new Error('This draft has been registered or deleted');
  return header;
}

export async function readStoredLines(db: Db, draftId: string): Promise<StoredLine[]> {
  return db
    .select()
    .from(draftLines)
    .where(eq(draftLines.draftId, draftId))
    .orderBy(draftLines.position);
}

export function insertLines(
  tx: Db,
  draftId: string,
  lines: readonly LineChoice[],
  newId: () => string,
): Promise<void> {
  return upsertRows(
    tx,
    draftLines,
    lines.map((line) => ({ ...line, id: newId(), draftId })),
  );
}

/** The listed customer, and the buyer as the document will name them. */
export async function readParty(db: Db, { customerId, buyer }: DraftHeader) {
  const customer = customerId === null ? null : await readCustomer(db, customerId);
  if (!customer) return { customer, buyer };

  const { name, address, taxId } = customer;
  return { customer, buyer: { name, address, taxId } };
}

/** The sale that a draft returns from, or else the rejected document that it replaces. */
export interface Source {
  document: StoredDocument;
  /** By the id of the earlier line. */
  origins: Map<string | null, LineOrigin>;
}

export async function readSource(db: Db, header: DraftHeader): Promise<Source | null> {
  const sourceId = header.correctsDocumentId ?? header.replacesDocumentId;
  const document = sourceId === null ? null : await readDocument(db, sourceId);
  if (!document) return null;

  const origins = header.correctsDocumentId
    ? await readOriginsOf(db, document)
    : originsOf(document.lines, []);
  return { document, origins: new Map(origins.map((origin) => [origin.line.id, origin])) };
}
