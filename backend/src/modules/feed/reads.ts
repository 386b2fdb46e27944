import type { FeedPage } from '@vanround/domain';
import { and, eq, gt, max } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { Scope } from '../companies/company';
import { feed } from './tables';

export async function readFeed(
  { db, companyId }: Scope,
  after: number,
  limit: number,
): Promise<FeedPage> {
  const found = await db
    .select({
      id: feed.id,
      kind: feed.kind,
      entityId: feed.entityId,
      userId: feed.userId,
      receivedAt: feed.receivedAt,
      status: feed.status,
      flags: feed.flags,
      body: feed.body,
    })
    .from(feed)
    .where(and(eq(feed.companyId, companyId), gt(feed.id, after)))
    .orderBy(feed.id)
    .limit(limit + 1);
  const items = found.slice(0, limit);
  return { items, next: items.at(-1)?.id ?? after, hasMore: found.length > items.length };
}

export async function readLastFeedId({ db, companyId }: Scope): Promise<number> {
  const rows = await db
    .select({ id: max(feed.id) })
    .from(feed)
    .where(eq(feed.companyId, companyId));
  return onlyRow(rows).id ?? 0;
}
