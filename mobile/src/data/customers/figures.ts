import {
  applyMovements,
  byId,
  decimal,
  groupBy,
  idsOf,
  toAmount,
  type Customer,
  type OpenItem,
} from '@vanround/domain';

import type { Db } from '@/db/database';

import { readMovements, type StoredMovement } from '../figures/movements';

/** What is still owed after this phone's movements, oldest first. */
function openItemsAfter(
  fromServer: readonly OpenItem[],
  movements: readonly StoredMovement[],
): OpenItem[] {
  const items = byId(fromServer);
  for (const [id, moves] of groupBy(movements, (movement) => movement.itemId)) {
    const opens = moves.find((movement) => movement.opens)?.opens;
    const item = items.get(id) ?? (opens && { id, ...opens, amount: '0' });
    if (item) items.set(id, { ...item, amount: toAmount(applyMovements(item.amount, moves)) });
  }

  return [...items.values()]
    .filter((item) => decimal(item.amount).gt(0))
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.number.localeCompare(b.number));
}

export async function withMoneyOwed<Row extends Pick<Customer, 'id' | 'balance' | 'openItems'>>(
  tx: Db,
  rows: Row[],
): Promise<Row[]> {
  async function movementsByCustomer(figure: 'balance' | 'openItem') {
    return groupBy(await readMovements(tx, figure, idsOf(rows)), (movement) => movement.ownerId);
  }

  const ofBalance = await movementsByCustomer('balance');
  const ofOpenItems = await movementsByCustomer('openItem');
  return rows.map((row) => ({
    ...row,
    balance: toAmount(applyMovements(row.balance, ofBalance.get(row.id) ?? [])),
    openItems: openItemsAfter(row.openItems, ofOpenItems.get(row.id) ?? []),
  }));
}

export async function withPackagingHeld<Row extends Pick<Customer, 'id' | 'packagingBalance'>>(
  tx: Db,
  row: Row,
): Promise<Row> {
  const held = new Map(Object.entries(row.packagingBalance));
  for (const { itemId, change } of await readMovements(tx, 'packaging', [row.id])) {
    held.set(itemId, (held.get(itemId) ?? 0) + Number(change));
  }
  return {
    ...row,
    packagingBalance: Object.fromEntries([...held].filter(([, count]) => count !== 0)),
  };
}
