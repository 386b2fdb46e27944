import {
  applyMovements,
  decimal,
  distinct,
  groupBy,
  toQuantity,
  type Decimal,
  type FigureKey,
} from '@vanround/domain';
import { and, eq, gt, gte, isNull, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Scope, Write } from '../companies/company';
import { saveRows, type SavedIds } from '../sync/rows';
import { baselines, figureIdOf, movements, type MovementRow } from './tables';
import { saveFigures, type Figure } from './values';

type Baseline = Pick<typeof baselines.$inferSelect, 'value' | 'pushedAt' | 'includesThrough'>;

/** Takes figures from the ERP, and lays over them what reps have done that they don't include. */
export async function pushFigures(
  write: Write,
  pushed: Figure[],
  includesThrough: number | undefined,
): Promise<SavedIds> {
  const baselineOf = ({ value }: Figure): Baseline => ({
    value,
    pushedAt: write.stamp,
    includesThrough: includesThrough ?? null,
  });
  await saveRows(
    write,
    baselines,
    pushed.map((figure) => ({ id: figureIdOf(figure), ...baselineOf(figure) })),
  );

  const ownerIds = distinct(pushed.map((figure) => figure.ownerId));
  const pending = await readPending(write, ownerIds, includesThrough);
  const history = await readHistory(write, pending, pending[0]?.feedId);
  return saveFigures(
    write,
    pushed.map((figure) => ({
      ...figure,
      value: valueOver(baselineOf(figure), history.get(figureIdOf(figure))),
    })),
  );
}

async function readMovements(
  { db, companyId }: Scope,
  ownerIds: string[],
  ...conditions: SQL[]
): Promise<MovementRow[]> {
  if (ownerIds.length === 0) return [];
  return db
    .select()
    .from(movements)
    .where(
      and(eq(movements.companyId, companyId), isAnyOf(movements.ownerId, ownerIds), ...conditions),
    )
    .orderBy(movements.feedId);
}

/** These owners' movements that a push made now would not include, oldest first. */
export function readPending(
  scope: Scope,
  ownerIds: string[],
  includesThrough: number | undefined,
): Promise<MovementRow[]> {
  const isPending =
    includesThrough === undefined
      ? isNull(movements.acceptedAt)
      : gt(movements.feedId, includesThrough);
  return readMovements(scope, ownerIds, isPending);
}

/** These figures' movements, by figure id and oldest first. */
export async function readHistory(
  scope: Scope,
  keys: FigureKey[],
  fromFeedId = 0,
): Promise<Map<string, MovementRow[]>> {
  const rows = await readMovements(
    scope,
    distinct(keys.map((key) => key.ownerId)),
    isAnyOf(movements.itemId, distinct(keys.map((key) => key.itemId))),
    gte(movements.feedId, fromFeedId),
  );
  return groupBy(rows, figureIdOf);
}

export function valueOver(baseline: Baseline | undefined, history: MovementRow[] = []): Decimal {
  // A count takes in all that went before it, whatever the ERP has booked so far.
  const count = history.findLast((movement) => movement.isCount);
  const recent = count ? history.slice(history.indexOf(count)) : history;
  if (!baseline || (count && !includes(baseline, count))) {
    return toQuantity(applyMovements('0', recent));
  }
  const pending = recent.filter((movement) => !includes(baseline, movement));
  return toQuantity(applyMovements(baseline.value, pending));
}

function includes(baseline: Baseline, { feedId, acceptedAt, opens }: MovementRow): boolean {
  // An ERP that lists one of our sales as owed has it already, whether it has said so or not.
  if (opens && decimal(baseline.value).gt(0)) return true;
  if (baseline.includesThrough !== null) return feedId <= baseline.includesThrough;
  return acceptedAt !== null && acceptedAt < baseline.pushedAt;
}
