import { useState } from 'react';

import { countVanItems, readVanItems, type VanItem, type VanSearch } from '@/data/stock/vanItems';
import type { Db } from '@/db/database';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';

export type Shelf = 'runOut' | 'goods' | 'packaging';

type Shelves = Partial<Record<Shelf, VanItem[]>>;

const SEARCHES: Record<Shelf, VanSearch> = {
  runOut: { runOut: true },
  goods: { kind: 'goods' },
  packaging: { kind: 'packaging' },
};

/** Any more would push what the van does hold off the screen. */
const RUN_OUT_SHOWN = 3;

async function readShelves(
  db: Db,
  query: string,
  chosen: Shelf | null,
  limit: number,
): Promise<Shelves> {
  const read = (shelf: Shelf, most = limit) =>
    readVanItems(db, { ...SEARCHES[shelf], query, limit: most });
  if (chosen) return { [chosen]: await read(chosen) };

  const goods = await read('goods');
  const isLastPage = goods.length < limit;
  return {
    runOut: await read('runOut', RUN_OUT_SHOWN),
    goods,
    packaging: isLastPage ? await read('packaging') : [],
  };
}

export type VanSearchState = ReturnType<typeof useVanSearch>;

/** With no shelf chosen, it lists all three. */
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
