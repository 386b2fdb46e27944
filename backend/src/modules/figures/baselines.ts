import {
  applyMovements,
  decimal,
  distinct,
  groupBy,
  toQuantity,
  type Decimal,
} from '@vanround/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Scope, Write } from '../companies/company';
import { saveRows, type SaveCounts } from '../sync/rows';
import { baselines, figureIdOf, movements, type MovementRow } from './tables';
import { saveFigures, type Figure } from './values';

/** Takes figures from the ERP, and lays over them what reps have done that they don't include. */
export async function pushFigures(
  write: Write,
  pushed: Figure[],
  includesThrough: number | undefined,
): Promise<SaveCounts> {
  await saveRows(
    write,
    baselines,
    pushed.map((figure) => ({
      id: figureIdOf(figure),
      value: figure.value,
      pushedAt: write.stamp,
      includesThrough: includesThrough ?? null,
    })),
  );

  const ownerIds = distinct(pushed.map((figure) => figure.ownerId));
  const pending = groupBy(await readPending(write, ownerIds, includesThrough), figureIdOf);
  return saveFigures(
    write,
    pushed.map((figure) => ({
      ...figure,
      value: valueOver(figure.value, pending.get(figureIdOf(figure))),
    })),
  );
}

/** These owners' movements that a push made now would not include, oldest first. */
export async function readPending(
  { db, companyId }: Scope,
  ownerIds: string[],
  includesThrough: number | undefined,
): Promise<MovementRow[]> {
  if (ownerIds.length === 0) return [];
  const isPending =
    includesThrough === undefined
      ? isNull(movements.acceptedAt)
      : gt(movements.feedId, includesThrough);
  return db
    .select()
    .from(movements)
    .where(and(eq(movements.companyId, companyId), isAnyOf(movements.ownerId, ownerIds), isPending))
    .orderBy(movements.feedId);
}

export function includes(
  baseline: typeof baselines.$inferSelect | undefined,
  { feedId, acceptedAt }: MovementRow,
): boolean {
  if (!baseline) return false;
  if (baseline.includesThrough !== null) return feedId <= baseline.includesThrough;
  return acceptedAt !== null && acceptedAt < baseline.pushedAt;
}

export function valueOver(baseline: Decimal, pending: MovementRow[] = []): Decimal {
  // An ERP that lists one of our sales as owed has it already, whether it has said so or not.
  const counted = decimal(baseline).gt(0) ? pending.filter((movement) => !movement.opens) : pending;
  return toQuantity(applyMovements(baseline, counted));
}
