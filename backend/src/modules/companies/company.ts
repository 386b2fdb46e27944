import type { DataChanged } from '@vanround/domain';
import { eq, sql } from 'drizzle-orm';

import type { Database, Db } from '../../db/database';
import { onlyRow } from '../../db/sql';
import { sendNotices, type Notice } from '../live/notices';
import { companies } from './tables';

/** Where to read one company's rows: the pool, or a write's transaction. */
export interface Scope {
  db: Db;
  companyId: number;
}

export interface Write extends Scope {
  /** Goes on every row that this write changes. */
  stamp: string;
  /** Once the write has committed, tells the company's phones, or one user's, to pull a set. */
  announce(set: DataChanged['set'], userId?: string): void;
}

export interface Company extends Scope {
  /** Runs one transaction. A company's writes run one at a time. */
  write<T>(work: (write: Write) => Promise<T>): Promise<T>;
}

export function openCompany(database: Database, companyId: number): Company {
  return {
    db: database.db,
    companyId,
    // Writers queue before they take a connection, or one long import would drain the pool.
    write: (work) =>
      database.inTurn(companyId, () => database.transaction((tx) => runWrite(tx, companyId, work))),
  };
}

async function runWrite<T>(tx: Db, companyId: number, work: (write: Write) => Promise<T>) {
  const notices: Notice[] = [];
  const result = await work({
    db: tx,
    companyId,
    stamp: await advanceClock(tx, companyId),
    announce: (set, userId) => notices.push({ kind: 'dataChanged', companyId, userId, set }),
  });
  await sendNotices(tx, notices);
  return result;
}

/**
 * The company's row stays locked until the commit, so stamps become visible in their own order.
 * With plain timestamps, a phone's cursor could pass a row that commits late and never get it.
 */
async function advanceClock(tx: Db, companyId: number): Promise<string> {
  const rows = await tx
    .update(companies)
    .set({ clock: sql`greatest(clock_timestamp(), ${companies.clock} + interval '1 millisecond')` })
    .where(eq(companies.id, companyId))
    .returning({ clock: companies.clock });
  return onlyRow(rows).clock;
}
