import type { CalendarDate } from '../calendar';
import { intoPouch } from '../cash';
import type { CashDirection, CashEntry } from '../contracts';
import { decimal, sum, toAmount, type Decimal } from '../money';

/** Both days are included. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

/** Money into or out of the pouch. */
export interface SettlementLine extends Pick<
  CashEntry,
  | 'number'
  | 'direction'
  | 'amount'
  | 'customerId'
  | 'note'
  | 'settlements'
  | 'issueDate'
  | 'createdAt'
> {
  /** The customer, the one-off payer or the one-off buyer. A cash sale may have none. */
  name: string | null;
}

/** Opening cash + in − out + with others = closing cash. */
export interface SettlementList extends Period {
  lines: SettlementLine[];
  openingCash: Decimal;
  cashIn: Decimal;
  cashOut: Decimal;
  /** On one customer's list, the net of the period's dealings with everyone else. */
  withOthers: Decimal;
  closingCash: Decimal;
}

export function totalsByDirection(
  lines: readonly SettlementLine[],
): Record<CashDirection, Decimal> {
  function totalOf(direction: CashDirection): Decimal {
    const going = lines.filter((line) => line.direction === direction);
    return toAmount(sum(going.map((line) => line.amount)));
  }
  return { in: totalOf('in'), out: totalOf('out') };
}

/** Works back from the cash on hand, so it takes every line since the period began, later ones too. */
export function settlementListOf(
  { from, to, customerId }: Period & { customerId: string | null },
  linesSince: readonly SettlementLine[],
  cashOnHand: Decimal,
): SettlementList {
  const isListed = (line: SettlementLine) => customerId === null || line.customerId === customerId;
  const later = linesSince.filter((line) => line.issueDate > to);
  const inPeriod = linesSince.filter((line) => line.issueDate <= to);
  const lines = inPeriod.filter(isListed);

  const totals = totalsByDirection(lines);
  const withOthers = sum(inPeriod.filter((line) => !isListed(line)).map(intoPouch));
  const closing = decimal(cashOnHand).minus(sum(later.map(intoPouch)));

  return {
    from,
    to,
    lines,
    openingCash: toAmount(closing.minus(withOthers).minus(totals.in).plus(totals.out)),
    cashIn: totals.in,
    cashOut: totals.out,
    withOthers: toAmount(withOthers),
    closingCash: toAmount(closing),
  };
}
