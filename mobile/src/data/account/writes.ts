import type { Account, CompanySettings } from '@vanround/domain';

import { customers } from '../customers/tables';
import { dropIncludedMovements } from '../figures/movements';
import { pullAfresh } from '../pulling/pullAfresh';
import { stockLevels } from '../stock/tables';
import type { Store } from '../store';
import { readAccount, readInstallation } from './reads';
import { installation } from './tables';

export async function saveSeriesCode(store: Store, seriesCode: string): Promise<void> {
  await store.write((tx) => tx.update(installation).set({ seriesCode }));
}

export function saveCompanySettings(store: Store, change: Partial<CompanySettings>) {
  return store.write(async (tx) => {
    const before = await readAccount(tx);
    const account = { ...before, company: { ...before.company, ...change } };
    await tx.update(installation).set({ account });
    return account;
  });
}

/**
 * Stores all but the PIN's hash, which belongs in the secure store. `moved` says that the rep has
 * another warehouse or department, and so sees other rows.
 */
export function saveAccount(
  store: Store,
  { user, company, warehouses, cashOnHand, appliedThrough }: Account,
) {
  const account = { user, company, warehouses };

  return store.write(async (tx) => {
    const before = (await readInstallation(tx))?.account?.user ?? user;
    await tx.update(installation).set({ account, cashOnHand });
    await dropIncludedMovements(tx, ['cash'], appliedThrough);

    const moved =
      before.warehouseId !== user.warehouseId || before.departmentId !== user.departmentId;
    if (moved) {
      await pullAfresh(tx, 'customers', customers.id);
      await pullAfresh(tx, 'stock', stockLevels.productId);
    }
    return { account, moved };
  });
}
