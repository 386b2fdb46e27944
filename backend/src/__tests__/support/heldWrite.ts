import { EventEmitter, once } from 'node:events';

import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

/** Does a write as another process would, and leaves it open. Returns the function that commits it. */
export async function holdWrite(company, work?) {
  const steps = new EventEmitter();
  const committed = (await company.open()).write(async (write) => {
    await work?.(write);
    steps.emit('written');
    await once(steps, 'commit');
  });
  await Promise.race([once(steps, 'written'), committed]);

  return () => {
    steps.emit('commit');
    return committed;
  };
}

export async function untilAWriterWaits(db) {
  const isWaiting = sql`datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => db.$count(sql`pg_stat_activity`, isWaiting)).toBeGreaterThan(0);
}
