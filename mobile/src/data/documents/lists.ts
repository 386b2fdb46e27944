import {
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  idsOf,
  isStanding,
  type CalendarDate,
  type DocumentType,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, count, desc, eq, inArray, lte, ne, not, or, sql, type SQL } from 'drizzle-orm';

import { outbox } from '@/data/outbox/tables';
import type { Db } from '@/db/database';
import { containsWords } from '@/db/search';

import {
  isItsFailedItem,
  isLoadedWithoutLink,
  isMadeFrom,
  isUnsettledRejection,
} from './conditions';
import { documents } from './tables';

type State = RegisteredDocument['state'];

export interface DocumentFilter {
  query?: string;
  type?: DocumentType | null;
  state?: State | null;
  customerId?: string;
}

function matches({ query = '', type, state, customerId }: DocumentFilter) {
  return and(
    containsWords(documents.searchText, query),
    type ? eq(documents.type, type) : undefined,
    state ? eq(documents.state, state) : undefined,
    customerId ? eq(documents.customerId, customerId) : undefined,
  );
}

function selectNewestFirst(db: Db, condition: SQL | undefined) {
  return db
    .select({
      id: documents.id,
      type: documents.type,
      state: documents.state,
      number: documents.number,
      buyerName: sql<string | null>`${documents.buyer} ->> 'name'`,
      paymentMethod: documents.paymentMethod,
      totalGross: documents.totalGross,
      createdAt: documents.createdAt,
      issueDate: documents.issueDate,
      fiscalised: documents.fiscalised,
      rejectReason: documents.rejectReason,
      sendError: outbox.lastError,
    })
    .from(documents)
    .leftJoin(outbox, isItsFailedItem)
    .where(condition)
    .orderBy(desc(documents.issueDate), desc(documents.createdAt), desc(documents.number));
}

export type DocumentSummary = Awaited<ReturnType<typeof selectNewestFirst>>[number];

export async function searchDocuments(
  db: Db,
  filter: DocumentFilter & { limit: number },
): Promise<DocumentSummary[]> {
  return selectNewestFirst(db, matches(filter)).limit(filter.limit);
}

export async function readDocumentsOfDay(db: Db, day: CalendarDate): Promise<DocumentSummary[]> {
  return selectNewestFirst(db, eq(documents.issueDate, day));
}

export async function countDocumentsByState(
  db: Db,
  { query, type }: Pick<DocumentFilter, 'query' | 'type'> = {},
): Promise<Record<State, number>> {
  const rows = await db
    .select({ state: documents.state, count: count() })
    .from(documents)
    .where(matches({ query, type }))
    .groupBy(documents.state);

  const counts = { registered: 0, queued: 0, sent: 0, rejected: 0 };
  for (const row of rows) counts[row.state] = row.count;
  return counts;
}

/** What was made from a document: returns, packaging notes, goods receipts, or its replacement. */
export async function readLinkedDocuments(db: Db, id: string): Promise<DocumentSummary[]> {
  const isLinked = or(
    eq(documents.correctsDocumentId, id),
    eq(documents.replacesDocumentId, id),
    isMadeFrom([id]),
  );
  return selectNewestFirst(db, isLinked);
}

/** Goods and money changed hands for these, but they count in no figure. */
export async function readUnsettledRejections(db: Db): Promise<DocumentSummary[]> {
  return selectNewestFirst(db, isUnsettledRejection);
}

/** Of the latest requirements, those that no goods receipt has loaded yet. */
export async function readOpenRequirements(db: Db, limit: number): Promise<DocumentSummary[]> {
  const latest = (await searchDocuments(db, { type: 'requirement', limit })).filter(isStanding);
  const receipts = await db
    .select({ state: documents.state, sources: documents.sourceDocumentIds })
    .from(documents)
    .where(isMadeFrom(idsOf(latest)));
  const loaded = receipts.filter(isStanding).flatMap(({ sources }) => sources ?? []);
  const unlinked = idsOf(latest).filter((id) => !loaded.includes(id));
  return selectNewestFirst(db, and(inArray(documents.id, unlinked), not(isLoadedWithoutLink)));
}

export async function readNotFiscalisedUpTo(db: Db, day: CalendarDate): Promise<DocumentSummary[]> {
  const fiscalTypes = DOCUMENT_TYPE_NAMES.filter((type) => DOCUMENT_TYPES[type].isFiscal);
  return selectNewestFirst(
    db,
    and(
      inArray(documents.type, fiscalTypes),
      not(documents.fiscalised),
      ne(documents.state, 'rejected'),
      lte(documents.issueDate, day),
    ),
  );
}
