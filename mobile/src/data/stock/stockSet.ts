import { stockLevelSchema, type StockLevel } from '@vanround/domain';
import { and, eq, sql } from 'drizzle-orm';

import { isOneOf, upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { dropIncludedMovements } from '../figures/movements';
import { movements } from '../figures/tables';
import { defineDataSet } from '../pulling/dataSet';
import { stockLevels } from './tables';

// A refresh and a pull can be under way together, and their replies can arrive in either order.
const isNotOlder = sql`(excluded.appliedThrough, excluded.refreshedAt)
  >= (${stockLevels.appliedThrough}, ${stockLevels.refreshedAt})`;

export async function saveStockLevels(tx: Db, levels: StockLevel[]): Promise<void> {
  await upsertRows(tx, stockLevels, levels, isNotOlder);

  const appliedThrough = tx
    .select({ sequence: stockLevels.appliedThrough })
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.warehouseId, movements.ownerId),
        eq(stockLevels.productId, movements.itemId),
      ),
    );
  await dropIncludedMovements(tx, ['stock'], appliedThrough);
}

export const stockSet = defineDataSet<StockLevel & { id: string }>({
  name: 'stock',
  itemSchema: stockLevelSchema.transform((level) => ({ ...level, id: level.productId })),
  save: saveStockLevels,
  remove: (tx, ids) => tx.delete(stockLevels).where(isOneOf(stockLevels.productId, ids)),
});
