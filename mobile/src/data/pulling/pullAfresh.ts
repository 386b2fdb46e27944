import { eq, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { customers } from '../customers/tables';
import { cursors, unconfirmedRows } from './tables';

/** The sets whose rows depend on the rep's warehouse or department. */
const SETS_THAT_MOVE = [{ name: 'customers', id: customers.id }];

/**
 * Makes the next pull start from the beginning. The old rows stay usable meanwhile, and those that
 * it doesn't bring again are removed with its last page.
 */
export async function pullAfresh(tx: Db): Promise<void> {
  for (const { name, id } of SETS_THAT_MOVE) {
    await tx.delete(cursors).where(eq(cursors.dataSet, name));
    await tx.run(
      sql`insert or ignore into ${unconfirmedRows} select ${name}, ${id} from ${id.table}`,
    );
  }
}
