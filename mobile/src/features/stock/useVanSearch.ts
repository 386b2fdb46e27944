import { useState } from 'react';

import { readShelves, type Shelf } from '@/data/stock/shelves';
import { countVanItems } from '@/data/stock/vanItems';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';

export type VanSearchState = ReturnType<typeof useVanSearch>;

export function useVanSearch() {
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<Shelf | null>(null);
  const { limit, readPast } = usePaging(query, shelf);
  const search = { query: query.trim(), shelf };
  const read = useRead(['vanItems', search, limit], async (db) => ({
    ...search,
    shelves: await readShelves(db, search.query, shelf, limit),
    counts: await countVanItems(db, search.query),
  }));

  const showMore = () => readPast(read.data?.shelves[shelf ?? 'goods']?.length);

  return { query, setQuery, shelf, setShelf, showMore, read };
}
