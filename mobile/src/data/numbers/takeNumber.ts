import { documentNumber } from '@vanround/domain';
import { sql } from 'drizzle-orm';

import { readInstallation } from '@/data/account/reads';
import type { Db } from '@/db/database';

import { numberSeries } from './tables';

/** Call it in the transaction that stores what it numbers, so that a failure leaves no gap. */
export async function takeNumber(tx: Db, type: string, prefix: string): Promise<string> {
  const installation = await readInstallation(tx);
  const [series] = await tx
    .insert(numberSeries)
    .values({ type, prefix, next: 2 })
    .onConflictDoUpdate({ target: numberSeries.type, set: { next: sql`${numberSeries.next} + 1` } })
    .returning();
  if (!installation?.seriesCode || !series) throw new Error('Sync once to get a number series');

  return documentNumber(series.prefix, installation.seriesCode, series.next - 1);
}
