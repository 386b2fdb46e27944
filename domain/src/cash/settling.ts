import type { CashEntry, OpenItem, Settlement } from '../contracts';
import { decimal, smallerOf, sum, toAmount, type Decimal } from '../money';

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

/** The part of an entry that settles no document. */
export function leftOnAccount(entry: Pick<CashEntry, 'amount' | 'settlements'>): Decimal {
  const settled = sum(entry.settlements.map((settlement) => settlement.amount));
  return toAmount(decimal(entry.amount).minus(settled));
}
