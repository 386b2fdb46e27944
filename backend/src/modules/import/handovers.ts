import { desc, eq, max } from 'drizzle-orm';

import type { Scope } from '../companies/company';
import { movements } from '../figures/tables';

const LISTED = 10;

/**
 * The reps' work that moves figures, in the lots in which the ERP took it, latest first. An export
 * accepts its items at one instant. What is still waiting has no `acceptedAt`.
 */
export function readHandovers({ db, companyId }: Scope) {
  return db
    .select({
      acceptedAt: movements.acceptedAt,
      lastFeedId: max(movements.feedId),
    })
    .from(movements)
    .where(eq(movements.companyId, companyId))
    .groupBy(movements.acceptedAt)
    .orderBy(desc(max(movements.feedId)))
    .limit(LISTED);
}
