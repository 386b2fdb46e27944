import type { FeedPage } from '@vanround/domain';
import { and, eq, gt } from 'drizzle-orm';

import { notFound } from '../../refusals';
import type { Company, Scope } from '../companies/company';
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

export function acceptFeedItem(company: Company, id: number): Promise<void> {
  return company.write(async ({ db, companyId }) => {
    const { rowCount } = await db
      .update(feed)
      .set({ status: 'accepted' })
      .where(and(eq(feed.companyId, companyId), eq(feed.id, id)));
    if (rowCount === 0) throw notFound(`The feed has no item ${id}.`);
  });
}
