import type { CashDirection } from '../contracts';
import { decimal, type Decimal } from '../money';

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

export function exceedsCashOnHand(
  entry: { direction: CashDirection; amount: Decimal },
  cashOnHand: Decimal,
): boolean {
  return entry.direction === 'out' && decimal(entry.amount).gt(cashOnHand);
}
