import { and, eq, max, sql, type SQL } from 'drizzle-orm';

import type { Rep } from '../sessions/service';
import { feed } from './tables';

/**
 * The highest sequence number taken from the rep's device. Select it in the same statement as a
 * figure: read apart, an item could arrive in between and be counted twice, or not at all.
 */
export function appliedThrough({ company, user, deviceId }: Rep): SQL<number> {
  if (deviceId === null) return sql`0`;
  const highest = company.db
    .select({ sequence: max(feed.sequence) })
    .from(feed)
    .where(
      and(
        eq(feed.deviceId, deviceId),
        eq(feed.companyId, company.companyId),
        eq(feed.userId, user.id),
      ),
    );
  return sql`coalesce(${highest}, 0)`;
}
