import type { ApprovalRequest } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Store } from '@/data/store';

import { readHeader } from './stored';
import { drafts } from './tables';

/** Records what the administrator was shown when they entered the PIN. */
export function approve(
  store: Store,
  draftId: string,
  requests: readonly ApprovalRequest[],
): Promise<void> {
  return store.write(async (tx) => {
    const header = await readHeader(tx, draftId);
    const approvedAt = store.clock.now().toISOString();
    const given = requests.map((request) => ({ ...request, approvedAt }));
    await tx
      .update(drafts)
      .set({ approvals: [...header.approvals, ...given] })
      .where(eq(drafts.id, draftId));
  });
}
