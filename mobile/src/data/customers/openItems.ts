import { applyMovements, byId, decimal, groupBy, toAmount, type OpenItem } from '@vanround/domain';

import type { StoredMovement } from '../figures/movements';

/** What is still owed after this phone's movements, oldest first. */
export function openItemsAfter(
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
