import type { OpenItem, Settlement } from '../contracts';
import { decimal, smallerOf, toAmount, type Decimal } from '../money';

/** Spreads a receipt over the chosen open items, oldest first. Any rest stays on the account. */
export function settle(amount: Decimal, chosen: readonly OpenItem[]): Settlement[] {
  const oldestFirst = [...chosen].sort(
    (a, b) => a.dueDate.localeCompare(b.dueDate) || a.number.localeCompare(b.number),
  );

  const settlements: Settlement[] = [];
  let left = decimal(amount);
  for (const { id, number, amount: owed } of oldestFirst) {
    const paid = smallerOf(left, decimal(owed));
    if (paid.lte(0)) continue;
    settlements.push({ documentId: id, number, amount: toAmount(paid) });
    left = left.minus(paid);
  }
  return settlements;
}
