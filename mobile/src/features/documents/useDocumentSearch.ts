import type { DocumentState, DocumentType } from '@vanround/domain';
import { useState } from 'react';

import { countDocumentsByState, searchDocuments } from '@/data/documents/lists';
import { listDrafts } from '@/data/drafts/listDrafts';
import type { Db } from '@/db/database';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';

interface Filters {
  query: string;
  type: DocumentType | null;
  state: DocumentState | null;
}

const NO_FILTERS: Filters = { query: '', type: null, state: null };

async function readMatches(db: Db, { query, type, state }: Filters, limit: number) {
  const drafts = await listDrafts(db, { query, type });

  return {
    drafts: state === null || state === 'draft' ? drafts : [],
    documents: state === 'draft' ? [] : await searchDocuments(db, { query, type, state, limit }),
    counts: { draft: drafts.length, ...(await countDocumentsByState(db, { query, type })) },
    isFiltered: Boolean(query.trim() || type || state),
  };
}

export type DocumentSearch = ReturnType<typeof useDocumentSearch>;

export function useDocumentSearch() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { limit, readPast } = usePaging(filters.query, filters.type, filters.state);
  const read = useRead(['documents', filters, limit], (db) => readMatches(db, filters, limit));

  return {
    ...filters,
    read,
    filter: (change: Partial<Filters>) => setFilters({ ...filters, ...change }),
    clear: () => setFilters(NO_FILTERS),
    showMore: () => readPast(read.data?.documents.length),
  };
}
