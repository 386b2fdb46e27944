import { searchTextOf, searchWordsOf, type DocumentType } from '@vanround/domain';
import { and, desc, eq, not, sql } from 'drizzle-orm';

import { customers } from '@/data/customers/tables';
import type { DocumentFilter } from '@/data/documents/lists';
import type { Db } from '@/db/database';

import { draftLines, drafts } from './tables';

export interface DraftSummary {
  id: string;
  type: DocumentType;
  buyerName: string | null;
  lineCount: number;
  createdAt: string;
}

const lineCount = sql<number>`(
  select count(*) from ${draftLines} where ${draftLines.draftId} = ${drafts.id}
)`;

/** It has no lines, and no note that the rep would miss. */
export const isEmpty = sql`(${lineCount} = 0 and trim(${drafts.note}) = '')`;

/** Newest first. A rep has few drafts, so they are searched here and need no search column. */
export async function listDrafts(
  db: Db,
  { query = '', type, customerId }: Omit<DocumentFilter, 'state'> = {},
): Promise<DraftSummary[]> {
  const found = await db
    .select({
      id: drafts.id,
      type: drafts.type,
      buyerName: sql<string | null>`coalesce(${customers.name}, ${drafts.buyer} ->> 'name')`,
      lineCount,
      createdAt: drafts.createdAt,
    })
    .from(drafts)
    .leftJoin(customers, eq(customers.id, drafts.customerId))
    .where(
      and(
        not(isEmpty),
        type ? eq(drafts.type, type) : undefined,
        customerId ? eq(drafts.customerId, customerId) : undefined,
      ),
    )
    .orderBy(desc(drafts.createdAt));

  const words = searchWordsOf(query);
  return found.filter((draft) =>
    words.every((word) => searchTextOf(draft.buyerName).includes(word)),
  );
}
