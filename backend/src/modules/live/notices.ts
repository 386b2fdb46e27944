import { dataChangedSchema, type DataChanged } from '@vanround/domain';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';
import type { Scope } from '../companies/company';

// Notices travel by PostgreSQL's NOTIFY. It delivers them only when their transaction commits, and
// to every backend, whether a backend or the office command made the change.

export const NOTICE_CHANNEL = 'vanround_notices';

export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dataChanged'),
    companyId: z.int(),
    userId: z.string().optional(),
    sets: z.array(dataChangedSchema.shape.set),
  }),
  z.object({ kind: z.literal('sessionsEnded') }),
]);
export type Notice = z.infer<typeof noticeSchema>;

async function announce(db: Db, notice: Notice): Promise<void> {
  await db.execute(sql`select pg_notify(${NOTICE_CHANNEL}, ${JSON.stringify(notice)})`);
}

/** Tells the company's phones, or only one user's, to pull these sets. */
export function announceChange(
  { db, companyId }: Scope,
  sets: DataChanged['set'][],
  userId?: string,
): Promise<void> {
  return announce(db, { kind: 'dataChanged', companyId, userId, sets });
}

export function announceEndedSessions(db: Db): Promise<void> {
  return announce(db, { kind: 'sessionsEnded' });
}
