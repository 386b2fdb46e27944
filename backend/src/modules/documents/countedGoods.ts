import { isStanding, type SentDocument } from '@vanround/domain';
import { and, eq, isNotNull, ne } from 'drizzle-orm';

import { conflict, invalid } from '../../refusals';
import type { Scope } from '../companies/company';
import type { Facts } from './facts';
import { documents } from './tables';

// A copy moves none of the goods that a count has taken in. Were that count rejected, they would
// never leave the van, so the two may only stand together.

export function checkCountsStand({ lines }: SentDocument, { originals }: Facts): void {
  for (const { countedIn } of lines) {
    if (!countedIn) continue;
    const count = originals.get(countedIn);
    if (count && isStanding(count)) continue;
    throw invalid([
      { path: [], message: 'It relies on a stock count that was rejected. Copy it again' },
    ]);
  }
}

export async function checkNoCopyReliesOn(
  { db, companyId }: Scope,
  userId: string,
  documentId: string,
): Promise<void> {
  const copies = await db
    .select({ number: documents.number, lines: documents.lines })
    .from(documents)
    .where(
      and(
        eq(documents.companyId, companyId),
        eq(documents.userId, userId),
        isNotNull(documents.replacesDocumentId),
        ne(documents.state, 'rejected'),
      ),
    );

  const relying = copies.find(({ lines }) => lines.some((line) => line.countedIn === documentId));
  if (relying)
    throw conflict(
      `${relying.number} relies on this count. Reject that first, or accept the count.`,
    );
}
