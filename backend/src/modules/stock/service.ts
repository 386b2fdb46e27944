import type { StockLevel } from '@vanround/domain';
import { sql, type SQL } from 'drizzle-orm';

import { Refusal } from '../../refusals';
import { appliedThrough } from '../feed/appliedThrough';
import { figures } from '../figures/tables';
import { isFigureOf } from '../figures/values';
import type { Rep } from '../sessions/service';

export function isStockOf({ company, user }: Rep): SQL {
  return isFigureOf(company, 'stock', user.warehouseId);
}

export function stockLevelFields(rep: Rep) {
  return {
    productId: figures.itemId,
    warehouseId: figures.ownerId,
    qty: figures.value,
    refreshedAt: sql<string>`to_char(now() at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
    appliedThrough: appliedThrough(rep),
  };
}

export async function readStock(
  rep: Rep,
  warehouseId = rep.user.warehouseId,
): Promise<StockLevel[]> {
  if (warehouseId !== rep.user.warehouseId) {
    throw new Refusal(403, 'forbidden', 'You can only see the stock of your own warehouse.');
  }
  return rep.company.db.select(stockLevelFields(rep)).from(figures).where(isStockOf(rep));
}
