import { useState } from 'react';

import { countVanItems, readVanItems, type VanSearch } from '@/data/stock/vanItems';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';

export type Shelf = 'goods' | 'packaging' | 'runOut';

const SHELVES: Record<Shelf, VanSearch> = {
  goods: { kind: 'goods' },
  packaging: { kind: 'packaging' },
  runOut: { runOut: true },
};

export type VanSearchState = ReturnType<typeof useVanSearch>;

export function useVanSearch() {
  const [query, setQuery] = useState('');
  const [shelf, setShelf] = useState<Shelf>('goods');
  const { limit, readPast } = usePaging(query, shelf);
  const search = { query: query.trim(), shelf, limit };
  const read = useRead(['vanItems', search], async (db) => ({
    ...search,
    items: await readVanItems(db, { ...search, ...SHELVES[shelf] }),
    counts: await countVanItems(db, search.query),
  }));

  const showMore = () => readPast(read.data?.items.length);

  return { query, setQuery, shelf, setShelf, showMore, read };
}
