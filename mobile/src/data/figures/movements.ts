import type { FigureKey, Movement } from '@vanround/domain';
import { and, eq, inArray, lte, sql, type SQLWrapper } from 'drizzle-orm';

import { isOneOf, upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { movements } from './tables';

type Figure = FigureKey['figure'];

export type StoredMovement = typeof movements.$inferSelect;

/** In the order in which the server will apply them. */
export async function readMovements(
  db: Db,
  figure: Figure,
  ownerIds: readonly string[],
): Promise<StoredMovement[]> {
  return db
    .select()
    .from(movements)
    .where(and(eq(movements.figure, figure), isOneOf(movements.ownerId, ownerIds)))
    .orderBy(sql`${movements.sequence} nulls last`);
}

function parseStockChanges(json: string): Pick<Movement, 'change' | 'isCount'>[] {
  const changes: [change: string, isCount: 0 | 1][] = JSON.parse(json);
  return changes.map(([change, isCount]) => ({ change, isCount: isCount === 1 }));
}

/** A day offline leaves thousands of stock movements, so they come as one row a product, in order. */
export async function readStockMovements(
  db: Db,
  warehouseId: string,
  productIds: readonly string[],
) {
  const inOrder = sql`json_group_array(
    json_array(${movements.change}, ${movements.isCount}) order by ${movements.sequence} nulls last
  )`;

  return db
    .select({ productId: movements.itemId, movements: inOrder.mapWith(parseStockChanges) })
    .from(movements)
    .where(
      and(
        eq(movements.figure, 'stock'),
        eq(movements.ownerId, warehouseId),
        isOneOf(movements.itemId, productIds),
      ),
    )
    .groupBy(movements.itemId);
}

export async function readMovedProductIds(db: Db, warehouseId: string): Promise<string[]> {
  const moved = await db
    .selectDistinct({ id: movements.itemId })
    .from(movements)
    .where(and(eq(movements.figure, 'stock'), eq(movements.ownerId, warehouseId)));
  return moved.map(({ id }) => id);
}

export async function carriesCount(db: Db, sourceId: string): Promise<boolean> {
  const isItsCount = and(eq(movements.sourceId, sourceId), eq(movements.isCount, true));
  return (await db.$count(movements, isItsCount)) > 0;
}

export function addMovements(
  tx: Db,
  sourceId: string,
  sequence: number,
  added: readonly Movement[],
): Promise<void> {
  const rows = added.map((movement) => ({ opens: null, ...movement, sourceId, sequence }));
  return upsertRows(tx, movements, rows);
}

export async function renumberMovements(tx: Db, sourceId: string, sequence: number | null) {
  await tx.update(movements).set({ sequence }).where(eq(movements.sourceId, sourceId));
}

/** For what was rejected or discarded. */
export async function cancelMovements(tx: Db, sourceIds: readonly string[]): Promise<void> {
  await tx.delete(movements).where(isOneOf(movements.sourceId, sourceIds));
}

/** Call it whenever figures are stored. `appliedThrough` may be a subquery about each movement. */
export async function dropIncludedMovements(
  tx: Db,
  figures: Figure[],
  appliedThrough: number | SQLWrapper,
): Promise<void> {
  await tx
    .delete(movements)
    .where(and(inArray(movements.figure, figures), lte(movements.sequence, appliedThrough)));
}
