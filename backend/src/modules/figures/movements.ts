import {
  applyMovements,
  byId,
  decimal,
  groupBy,
  toQuantity,
  type Movement,
} from '@vanround/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { insertRows, isAnyOf } from '../../db/sql';
import type { Write } from '../companies/company';
import { withIds } from '../sync/rows';
import { readHistory, valueOver } from './baselines';
import { restampCustomers } from './customerFigures';
import { baselines, figureIdOf, figures, movements } from './tables';
import { saveFigures, type Figure } from './values';

type FedMovement = Movement & { feedId: number };

/** Applies new movements in order. Returns those that took more than their figure held. */
export async function addMovements(write: Write, added: FedMovement[]): Promise<FedMovement[]> {
  const { db, companyId } = write;
  if (added.length === 0) return [];

  const stored = byId(
    await db
      .select({ id: figures.id, value: figures.value })
      .from(figures)
      .where(withIds(write, figures, added.map(figureIdOf))),
  );

  const moved: Figure[] = [];
  const overdrawing: FedMovement[] = [];
  for (const [id, group] of groupBy(added, figureIdOf)) {
    let value = stored.get(id)?.value ?? '0';
    for (const movement of group) {
      value = toQuantity(applyMovements(value, [movement]));
      if (decimal(movement.change).lt(0) && decimal(value).lt(0)) overdrawing.push(movement);
    }
    const [{ figure, ownerId, itemId }] = group;
    moved.push({
      figure,
      ownerId,
      itemId,
      value,
      opens: group.find((movement) => movement.opens)?.opens,
    });
  }

  await insertRows(
    db,
    movements,
    added.map((movement) => ({ companyId, ...movement })),
  );
  await saveMoved(write, moved);
  return overdrawing;
}

export async function acceptMovements(
  { db, companyId, stamp }: Write,
  feedIds: number[],
): Promise<void> {
  await db
    .update(movements)
    .set({ acceptedAt: stamp })
    .where(
      and(
        eq(movements.companyId, companyId),
        isAnyOf(movements.feedId, feedIds),
        isNull(movements.acceptedAt),
      ),
    );
}

/** Works out the figures that a feed item had moved again, as if it had never been sent. */
export async function removeMovements(write: Write, feedId: number): Promise<void> {
  const { db, companyId } = write;
  const removed = await db
    .delete(movements)
    .where(and(eq(movements.companyId, companyId), eq(movements.feedId, feedId)))
    .returning();

  const baselineById = byId(
    await db
      .select()
      .from(baselines)
      .where(withIds(write, baselines, removed.map(figureIdOf))),
  );
  const history = await readHistory(write, removed);

  const moved = removed.map(({ figure, ownerId, itemId }) => {
    const id = figureIdOf({ figure, ownerId, itemId });
    return { figure, ownerId, itemId, value: valueOver(baselineById.get(id), history.get(id)) };
  });
  await saveMoved(write, moved);
}

/** A phone learns from the restamped row that its movement has arrived, even if it came to nothing. */
async function saveMoved(write: Write, moved: Figure[]) {
  await saveFigures(write, moved, { restamp: true });
  await restampCustomers(write, moved);
}
