import type { SyncCursor, SyncPage } from '@vanround/domain';
import { and, eq, getTableColumns, gt, or, sql, type SQL } from 'drizzle-orm';
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

import type { Rep } from '../sessions/service';
import type { ColumnOf, SyncedTable } from './columns';

export const PAGE_SIZE = 2000;

/** A data set as phones pull it. */
export interface PulledSet {
  table: SyncedTable;
  /** Each of its fields is read from the column of that name, unless it is computed. */
  itemSchema: z.ZodObject;
  computedFields?(rep: Rep): SelectedFieldsFlat;
  pageSize?: number;
  isVisibleTo(rep: Rep): SQL;
  wasVisibleTo?(rep: Rep): SQL;
  /** A deleted row that the rep may still hold goods of is sent as an item as well. */
  isHeldBy?(rep: Rep): SQL;
}

export function everyRep(): SQL {
  return sql`true`;
}

export function isRecentWorkOf(
  table: SyncedTable & { userId: ColumnOf<string> },
  { user }: Rep,
): SQL {
  return sql`(${table.userId} = ${user.id} and ${table.stamp} > now() - interval '90 days')`;
}

export async function readPage(
  rep: Rep,
  set: PulledSet,
  cursor: Partial<SyncCursor>,
): Promise<SyncPage<Record<string, unknown>>> {
  const { db, companyId } = rep.company;
  const { table, pageSize = PAGE_SIZE } = set;
  const isPresent = sql<boolean>`(not ${table.deleted} and ${set.isVisibleTo(rep)})`;
  const isItem = sql<boolean>`${or(isPresent, set.isHeldBy?.(rep))}`;
  // A phone without a cursor holds no rows, so it needs no deletions.
  const isNews = cursor.since
    ? and(
        isPast(table, cursor.since, cursor.afterId),
        or(set.isVisibleTo(rep), set.wasVisibleTo?.(rep)),
      )
    : isItem;
  const changes = and(eq(table.companyId, companyId), isNews);

  const found = await db
    .select({ id: table.id, stamp: table.stamp, isPresent, isItem, item: itemFields(rep, set) })
    .from(table)
    .where(changes)
    .orderBy(table.stamp, table.id)
    .limit(pageSize + 1);
  const rows = found.slice(0, pageSize);
  const hasMore = found.length > rows.length;

  return {
    items: rows.filter((row) => row.isItem).map((row) => row.item),
    deleted: rows.filter((row) => !row.isPresent).map((row) => row.id),
    next: nextCursor(rows.at(-1), hasMore, rep.clock),
    hasMore,
    total: hasMore ? await db.$count(table, changes) : rows.length,
  };
}

/** A whole import shares one stamp, so a page that ends inside it also names its last id. */
function isPast(table: SyncedTable, since: string, afterId: string | undefined): SQL {
  if (!afterId) return gt(table.stamp, since);
  return sql`(${table.stamp}, ${table.id}) > (${sql.param(since, table.stamp)}, ${afterId})`;
}

function nextCursor(
  last: { id: string; stamp: string } | undefined,
  hasMore: boolean,
  clock: string,
): SyncCursor {
  if (last && hasMore) return { since: last.stamp, afterId: last.id };
  // Moving on to the clock spares the next sync a walk over other reps' changes.
  return { since: last && last.stamp > clock ? last.stamp : clock, afterId: '' };
}

function itemFields(rep: Rep, set: PulledSet): SelectedFieldsFlat {
  const available = { ...getTableColumns(set.table), ...set.computedFields?.(rep) };
  return Object.fromEntries(
    Object.entries(available).filter(([field]) => field in set.itemSchema.shape),
  );
}
