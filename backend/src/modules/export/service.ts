import { dateField, distinct, groupBy, idsOf } from '@vanround/domain';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { onlyRow } from '../../db/sql';
import { conflict, parseOrRefuse } from '../../refusals';
import type { Company, Scope } from '../companies/company';
import { acceptWaiting } from '../feed/verdicts';
import { appendRows, startFiles } from './csv';
import { publishFolder } from './folder';
import { listOfDays, listWaiting, readItems, type Days, type Listed } from './reads';
import { rowsOf } from './rows';

const ITEMS_AT_A_TIME = 200;

const daysSchema = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'Must not be before the first day',
  });

export interface Exported {
  folder: string;
  items: Listed[];
}

/** Writes what the ERP hasn't taken, and only then accepts it. Null if there is nothing. */
export function exportWaiting(company: Company, out: string): Promise<Exported | null> {
  return asOnlyExport(company, async () => {
    const waiting = await listWaiting(company);
    const ids = idsOf(waiting);
    if (ids.length === 0) return null;

    const ends = [ids[0], ids.at(-1)].map((id) => String(id).padStart(8, '0'));
    const exported = await writeExport(company, waiting, out, `items-${ends.join('-')}`);
    await company.write((write) => acceptWaiting(write, ids));
    return exported;
  });
}

/** Writes a copy of some days, whether the ERP has taken them or not, and accepts nothing. */
export async function exportDays(
  scope: Scope,
  out: string,
  input: Partial<Days>,
): Promise<Exported | null> {
  const days = parseOrRefuse(daysSchema, input);
  const listed = await listOfDays(scope, days);
  if (listed.length === 0) return null;
  return writeExport(scope, listed, out, `copy-${days.from}-to-${days.to}`);
}

async function writeExport(scope: Scope, listed: Listed[], out: string, name: string) {
  const items = latestOfEach(listed);
  const ids = idsOf(items);
  const listedById = new Map(items.map((item) => [item.id, item]));

  const folder = await publishFolder(out, name, async (unfinished) => {
    await startFiles(unfinished);
    for (let start = 0; start < ids.length; start += ITEMS_AT_A_TIME) {
      const page = await readItems(scope, ids.slice(start, start + ITEMS_AT_A_TIME));
      await appendRows(
        unfinished,
        page.map((item) => rowsOf({ ...item, ...listedById.get(item.id) })),
      );
    }
  });
  return { folder, items };
}

/** A rep's last change to a task holds all of their work, but not the earlier changes' flags. */
function latestOfEach(items: Listed[]): Listed[] {
  const keyOf = ({ kind, entityId, userId }: Listed) => JSON.stringify([kind, entityId, userId]);
  const latest = [...groupBy(items.toReversed(), keyOf).values()].map((newestFirst) => ({
    ...newestFirst[0],
    flags: distinct(newestFirst.flatMap((item) => item.flags)),
  }));
  return latest.toReversed();
}

/** Two exports at once would both write the same items. Phones don't wait for this lock. */
function asOnlyExport<T>({ db, companyId }: Scope, work: () => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ isOurs: boolean }>(
      sql`select pg_try_advisory_xact_lock(hashtext('export'), ${companyId}) as "isOurs"`,
    );
    if (!onlyRow(rows).isOurs) throw conflict('Another export of this company is running.');
    // This transaction only holds the lock, so it is idle for as long as the export takes.
    await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    return work();
  });
}
