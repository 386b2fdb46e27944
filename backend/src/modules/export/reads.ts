import { calendarIn, plusDays, type CalendarDate, type FeedItem } from '@vanround/domain';
import { and, between, eq, gte, isNull, lt, or, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Scope } from '../companies/company';
import { readSettings } from '../companies/service';
import { feed } from '../feed/tables';

export type Listed = Pick<FeedItem, 'id' | 'kind' | 'entityId' | 'userId' | 'flags'>;

export interface Days {
  from: CalendarDate;
  to: CalendarDate;
}

function list({ db, companyId }: Scope, condition: SQL | undefined): Promise<Listed[]> {
  return db
    .select({
      id: feed.id,
      kind: feed.kind,
      entityId: feed.entityId,
      userId: feed.userId,
      flags: feed.flags,
    })
    .from(feed)
    .where(and(eq(feed.companyId, companyId), condition))
    .orderBy(feed.id);
}

export function listWaiting(scope: Scope): Promise<Listed[]> {
  return list(scope, eq(feed.status, 'waiting'));
}

/** Documents and cash go by their issue date, and the rest by the company's day on which they arrived. */
export async function listOfDays(scope: Scope, { from, to }: Days): Promise<Listed[]> {
  const { startOf } = calendarIn((await readSettings(scope)).timeZone);
  const issueDate = sql`(${feed.body} ->> 'issueDate')`;
  const arrivedThen = and(
    gte(feed.receivedAt, startOf(from).toISOString()),
    lt(feed.receivedAt, startOf(plusDays(to, 1)).toISOString()),
  );
  return list(scope, or(between(issueDate, from, to), and(isNull(issueDate), arrivedThen)));
}

export function readItems({ db, companyId }: Scope, ids: number[]): Promise<FeedItem[]> {
  return db
    .select()
    .from(feed)
    .where(and(eq(feed.companyId, companyId), isAnyOf(feed.id, ids)))
    .orderBy(feed.id);
}
