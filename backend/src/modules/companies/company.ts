import { eq, sql } from 'drizzle-orm';

import type { Database, Db } from '../../db/database';
import { onlyRow } from '../../db/sql';
import { companies } from './tables';

/** Where to read one company's rows: the pool, or a write's transaction. */
export interface Scope {
  db: Db;
  companyId: number;
}

export interface Write extends Scope {
  /** Goes on every row that this write changes. */
  stamp: string;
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
      database.inTurn(companyId, () =>
        database.transaction(async (tx) => {
          const stamp = await advanceClock(tx, companyId);
          return work({ db: tx, companyId, stamp });
        }),
      ),
  };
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
