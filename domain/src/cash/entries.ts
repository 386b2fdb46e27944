import type { CashDirection } from '../contracts';
import { decimal, type Decimal, type Exact } from '../money';

export const CASH_DIRECTIONS: Record<CashDirection, { label: string; prefix: string }> = {
  in: { label: 'Cash receipt', prefix: 'CIN' },
  out: { label: 'Cash payout', prefix: 'OUT' },
};

const SHORTEST_PAYER_TEXT = 3;

export function findPayerProblem(entry: {
  customerId: string | null;
  payerText: string | null;
}): string | null {
  const characters = [...(entry.payerText ?? '').trim()];
  if (entry.customerId !== null || characters.length >= SHORTEST_PAYER_TEXT) return null;
  return `Enter a name of at least ${SHORTEST_PAYER_TEXT} characters`;
}

/** What an entry adds to the cash on hand, and takes off its customer's balance. */
export function intoPouch(entry: { direction: CashDirection; amount: Decimal }): Exact {
  return entry.direction === 'in' ? decimal(entry.amount) : decimal(entry.amount).neg();
}

export function exceedsCashOnHand(
  entry: { direction: CashDirection; amount: Decimal },
  cashOnHand: Decimal,
): boolean {
  return entry.direction === 'out' && decimal(entry.amount).gt(cashOnHand);
}

export function findCashProblem(
  entry: { direction: CashDirection; amount: Decimal },
  cashOnHand: Decimal,
  money: (amount: Decimal) => string,
): string | null {
  return exceedsCashOnHand(entry, cashOnHand) ? `You have only ${money(cashOnHand)} in cash` : null;
}
