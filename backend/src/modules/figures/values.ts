import { distinct, type Decimal, type FigureKey, type Movement } from '@vanround/domain';
import { and, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Scope, Write } from '../companies/company';
import { saveRows, type SavedIds } from '../sync/rows';
import { users } from '../users/tables';
import { figureIdOf, figures } from './tables';

export interface Figure extends FigureKey, Pick<Movement, 'opens'> {
  value: Decimal;
}

export type FigureName = FigureKey['figure'];

export function isFigureOf({ companyId }: Scope, figure: FigureName, ownerId: string): SQL {
  return sql`${and(eq(figures.companyId, companyId), eq(figures.figure, figure), eq(figures.ownerId, ownerId))}`;
}

/** Whether any of the figures that meet the condition is kept for this item. */
export function hasFigure({ db, companyId }: Scope, itemId: Column, condition: SQL): SQL {
  const itemIds = db
    .select({ id: figures.itemId })
    .from(figures)
    .where(and(eq(figures.companyId, companyId), condition));
  return inArray(itemId, itemIds);
}

export function ownersOf(keys: readonly FigureKey[], names: readonly FigureName[]): string[] {
  return distinct(keys.filter((key) => names.includes(key.figure)).map((key) => key.ownerId));
}

/** With `restamp`, phones pull a figure again even if it came out as it was. */
export async function saveFigures(
  write: Write,
  values: Figure[],
  { restamp = false } = {},
): Promise<SavedIds> {
  const rows = values.map(({ figure, ownerId, itemId, value, opens }) => {
    const id = figureIdOf({ figure, ownerId, itemId });
    return { id, figure, ownerId, itemId, value, opens };
  });
  const saved = await saveRows(write, figures, rows, { restamp });
  if (saved.added.length + saved.changed.length > 0) await announceToReps(write, values);
  return saved;
}

/** A customer's figures travel on the customer's row, and are announced with it. */
async function announceToReps(write: Write, keys: FigureKey[]) {
  for (const userId of ownersOf(keys, ['cash'])) write.announce('account', userId);

  const warehouseIds = ownersOf(keys, ['stock']);
  if (warehouseIds.length === 0) return;
  const reps = await write.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.companyId, write.companyId), isAnyOf(users.warehouseId, warehouseIds)));
  for (const rep of reps) write.announce('stock', rep.id);
}
