import { byId, idsOf } from '@vanround/domain';
import { sql, type SQL } from 'drizzle-orm';
import { jsonb, type AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Scope } from '../companies/company';
import type { Rep } from '../sessions/service';
import type { ColumnOf, SyncedTable } from './columns';
import { withIds } from './rows';

// A row that can move between reps remembers who saw it before. Their phones are told to drop it,
// and their late work on it is still taken, while other reps never learn that it exists.

/** The keys are those of `viewersOf`. */
export type Viewers = Record<string, true>;

interface Assignment {
  userId?: string | null;
  departmentId?: string | null;
}

type AssignedRow = Assignment & { formerViewers: Viewers };

type AssignedTable = SyncedTable & {
  userId: AnyPgColumn<{ data: string }>;
  departmentId?: AnyPgColumn<{ data: string }>;
  formerViewers: ColumnOf<Viewers>;
};

export function formerViewersColumn() {
  return jsonb().$type<Viewers>().notNull().default({});
}

export function viewersOf({ userId, departmentId }: Assignment): Viewers {
  const viewers: Viewers = {};
  if (userId) viewers[`user:${userId}`] = true;
  if (departmentId) viewers[`department:${departmentId}`] = true;
  if (!userId && !departmentId) viewers.everyone = true;
  return viewers;
}

function keysOf(userId: string, departmentIds: (string | null)[]): string[] {
  const assignments = [{}, { userId }, ...departmentIds.map((departmentId) => ({ departmentId }))];
  return assignments.flatMap((assignment) => Object.keys(viewersOf(assignment)));
}

export function wasSeenBy(table: AssignedTable, { user, allDepartmentIds }: Rep): SQL {
  return sql`${table.formerViewers} ?| ${sql.param(keysOf(user.id, allDepartmentIds))}`;
}

export function isAssignedTo(row: Assignment, { user }: Rep): boolean {
  const viewers = viewersOf(row);
  return keysOf(user.id, [user.departmentId]).some((key) => viewers[key]);
}

function viewersEverOf(row: AssignedRow): Viewers {
  return { ...row.formerViewers, ...viewersOf(row) };
}

export function wasEverSeenBy(row: AssignedRow, { user, allDepartmentIds }: Rep): boolean {
  const viewers = viewersEverOf(row);
  return keysOf(user.id, allDepartmentIds).some((key) => viewers[key]);
}

/** The row's rep, if nobody else has ever seen it. */
export function soleViewerOf(row: AssignedRow): string | undefined {
  const hasOneViewer = Object.keys(viewersEverOf(row)).length === 1;
  return hasOneViewer && row.userId ? row.userId : undefined;
}

/** Adds `formerViewers` to each item that moves its stored row to someone else. */
export async function noteFormerViewers<Item extends Assignment & { id: string }>(
  scope: Scope,
  table: AssignedTable,
  items: Item[],
): Promise<(Item & { formerViewers?: Viewers })[]> {
  const rows = await scope.db
    .select({
      id: table.id,
      userId: table.userId,
      departmentId: table.departmentId ?? sql<null>`null`,
      formerViewers: table.formerViewers,
    })
    .from(table)
    .where(withIds(scope, table, idsOf(items)));
  const storedById = byId(rows);

  return items.map((item) => {
    const stored = storedById.get(item.id);
    if (!stored || !isMoved(stored, item)) return item;
    return { ...item, formerViewers: viewersEverOf(stored) };
  });
}

function isMoved(stored: Assignment, item: Assignment): boolean {
  const { userId = stored.userId, departmentId = stored.departmentId } = item;
  return userId !== stored.userId || departmentId !== stored.departmentId;
}
