import { applyMovements, toQuantity, type Decimal } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';

import { readAccount, readInstallation } from '../account/reads';
import { readStockMovements } from '../figures/movements';
import { stockLevels } from './tables';

/** What the van holds now, by product id. A product that it never held has no entry. */
export function readVanStock(db: Db, productIds: readonly string[]): Promise<Map<string, Decimal>> {
  return db.together(async (tx) => {
    const { warehouseId } = (await readAccount(tx)).user;
    const levels = await tx
      .select({ productId: stockLevels.productId, qty: stockLevels.qty })
      .from(stockLevels)
      .where(
        and(eq(stockLevels.warehouseId, warehouseId), isOneOf(stockLevels.productId, productIds)),
      );
    const moved = await readStockMovements(tx, warehouseId, productIds);

    const stock = new Map(levels.map((level) => [level.productId, toQuantity(level.qty)]));
    for (const { productId, movements } of moved) {
      stock.set(productId, toQuantity(applyMovements(stock.get(productId) ?? '0', movements)));
    }
    return stock;
  });
}

/** When the stock last came from the server, by the phone's clock. */
export async function readStockRefreshedAt(db: Db): Promise<string | null> {
  return (await readInstallation(db))?.stockRefreshedAt ?? null;
}
