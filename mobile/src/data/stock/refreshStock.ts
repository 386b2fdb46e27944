import type { StockLevel } from '@vanround/domain';
import { and, eq, lt, not } from 'drizzle-orm';

import { fetchStock } from '@/api/calls';
import type { ApiClient } from '@/api/client';
import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';
import { messageOf } from '@/utils/messageOf';

import { readAccount } from '../account/reads';
import { installation } from '../account/tables';
import type { Store } from '../store';
import { saveStockLevels } from './stockSet';
import { stockLevels } from './tables';

export type StockRefresh = { ok: true } | { ok: false; reason: string };

/** Replaces the van's stock with the server's. Without an answer, it stays as it was. */
export async function refreshStock(store: Store, api: ApiClient): Promise<StockRefresh> {
  const { user } = await readAccount(store.db);

  let levels: StockLevel[];
  try {
    levels = await fetchStock(api, user.warehouseId);
  } catch (error) {
    return { ok: false, reason: messageOf(error) };
  }

  await store.write(async (tx) => {
    await removeRowsMissingFrom(tx, levels);
    await saveStockLevels(tx, levels);
    await tx.update(installation).set({ stockRefreshedAt: store.clock.now().toISOString() });
  });
  return { ok: true };
}

/** Spares a row that a pull has brought since the server read these levels. */
async function removeRowsMissingFrom(tx: Db, levels: StockLevel[]): Promise<void> {
  const [first] = levels;
  if (!first) return;

  const productIds = levels.map((level) => level.productId);
  await tx
    .delete(stockLevels)
    .where(
      and(
        eq(stockLevels.warehouseId, first.warehouseId),
        lt(stockLevels.refreshedAt, first.refreshedAt),
        not(isOneOf(stockLevels.productId, productIds)),
      ),
    );
}
