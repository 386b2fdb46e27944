import type { FeedItem } from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import { conflict } from '../../refusals';
import type { Write } from '../companies/company';
import type { Envelope } from './envelope';
import type { Flag } from './flags';
import { feed } from './tables';

interface OutboxItem {
  kind: FeedItem['kind'];
  /** The phone's uuid for the item. */
  id: string;
  entityId: string;
}

interface FeedEntry {
  body: FeedItem['body'];
  flags: Flag[];
}

/**
 * Stores an outbox item's effects and its feed entry in one transaction. A repeat of a stored item
 * changes nothing, and a refusal leaves no trace.
 */
export function takeOnce(
  { rep, requestHash }: Envelope,
  { kind, id, entityId }: OutboxItem,
  apply: (write: Write) => Promise<FeedEntry>,
): Promise<{ id: string }> {
  return rep.company.write(async (write) => {
    const { db, companyId, stamp } = write;
    const [stored] = await db
      .select({ requestHash: feed.requestHash })
      .from(feed)
      .where(and(eq(feed.companyId, companyId), eq(feed.kind, kind), eq(feed.itemId, id)));
    if (stored?.requestHash === requestHash) return { id };
    if (stored) throw conflict('Something else was already sent with this id.');

    const entry = await apply(write);
    await db.insert(feed).values({
      ...entry,
      companyId,
      kind,
      itemId: id,
      requestHash,
      entityId,
      userId: rep.user.id,
      receivedAt: stamp,
    });
    return { id };
  });
}
