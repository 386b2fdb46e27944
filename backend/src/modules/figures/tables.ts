import type { FigureKey, Movement } from '@vanround/domain';
import { isNull } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { bytewiseText, exact, instant } from '../../db/columns';
import { syncedColumns, syncedKey } from '../sync/columns';

// A figure is its baseline from the ERP, plus the movements that the baseline doesn't include.

function keyColumns() {
  return {
    figure: text().$type<FigureKey['figure']>().notNull(),
    ownerId: bytewiseText().notNull(),
    itemId: bytewiseText().notNull(),
  };
}

/** The owner's length keeps two ids apart, whatever characters the ERP uses in its own. */
export function figureIdOf({ figure, ownerId, itemId }: FigureKey): string {
  return `${figure}:${ownerId.length}:${ownerId}:${itemId}`;
}

/** Each figure as it stands, so that reading one never adds up its movements. */
export const figures = pgTable(
  'figures',
  {
    ...syncedColumns(),
    ...keyColumns(),
    value: exact().notNull(),
    /** An open item's number and due date. */
    opens: jsonb().$type<Movement['opens']>(),
  },
  (table) => [
    syncedKey(table),
    index('figures_by_owner').on(
      table.ownerId,
      table.companyId,
      table.figure,
      table.stamp,
      table.id,
    ),
  ],
);

export const baselines = pgTable(
  'baselines',
  {
    ...syncedColumns(),
    value: exact().notNull(),
    pushedAt: instant().notNull(),
    /** A feed id. Without one, the value includes what had been accepted when it was pushed. */
    includesThrough: bigint({ mode: 'number' }),
  },
  (table) => [syncedKey(table)],
);

export const movements = pgTable(
  'movements',
  {
    companyId: integer().notNull(),
    feedId: bigint({ mode: 'number' }).notNull(),
    ...keyColumns(),
    change: exact().notNull(),
    isCount: boolean().notNull(),
    opens: jsonb().$type<Movement['opens']>(),
    acceptedAt: instant(),
  },
  (table) => [
    index().on(table.feedId, table.companyId),
    index().on(table.ownerId, table.itemId, table.companyId),
    index('movements_not_accepted').on(table.companyId).where(isNull(table.acceptedAt)),
  ],
);

export type MovementRow = typeof movements.$inferSelect;
