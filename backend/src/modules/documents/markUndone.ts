import { and, eq, not } from 'drizzle-orm';

import type { Rep } from '../sessions/service';
import { withIds } from '../sync/rows';
import { documents } from './tables';

/**
 * Keeps the rep's other phones from offering to book a rejected document again. One that was
 * refused on arrival was never stored, so there is nothing to mark, and that is no error.
 */
export function markUndone({ company, user }: Rep, id: string): Promise<void> {
  return company.write(async (write) => {
    const isAwaitingThem = and(
      eq(documents.userId, user.id),
      eq(documents.state, 'rejected'),
      not(documents.undone),
    );
    const { rowCount } = await write.db
      .update(documents)
      .set({ undone: true, stamp: write.stamp })
      .where(and(withIds(write, documents, [id]), isAwaitingThem));
    if (rowCount) write.announce('documents', user.id);
  });
}
