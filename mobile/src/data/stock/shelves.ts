import type { Db } from '@/db/database';

import { readVanItems, type VanItem, type VanSearch } from './vanItems';

export type Shelf = 'runOut' | 'goods' | 'packaging';

type Shelves = Partial<Record<Shelf, VanItem[]>>;

const SEARCHES: Record<Shelf, VanSearch> = {
  runOut: { runOut: true },
  goods: { kind: 'goods' },
  packaging: { kind: 'packaging' },
};

/** Any more would push what the van does hold off the screen. */
const RUN_OUT_SHOWN = 3;

/** With no shelf chosen, it reads all three. */
export async function readShelves(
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
