import { dataChangedSchema, distinct } from '@vanround/domain';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';

// Notices travel by PostgreSQL's NOTIFY. It delivers them only when their transaction commits, and
// to every backend, whether a backend or the office command made the change.

export const NOTICE_CHANNEL = 'vanround_notices';

export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dataChanged'),
    companyId: z.int(),
    userId: z.string().optional(),
    set: dataChangedSchema.shape.set,
  }),
  z.object({ kind: z.literal('sessionsEnded') }),
]);
export type Notice = z.infer<typeof noticeSchema>;

export async function sendNotices(db: Db, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const payloads = sql.param(distinct(notices.map((notice) => JSON.stringify(notice))));
  await db.execute(sql`select pg_notify(${NOTICE_CHANNEL}, unnest(${payloads}::text[]))`);
}
