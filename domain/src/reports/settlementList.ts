import type { CalendarDate } from '../calendar';
import type { CashDirection, CashEntry } from '../contracts';
import { decimal, sum, toAmount, type Decimal, type Exact } from '../money';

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

function totalOf(lines: readonly SettlementLine[], direction: CashDirection): Exact {
  return sum(lines.filter((line) => line.direction === direction).map((line) => line.amount));
}

function netOf(lines: readonly SettlementLine[]): Exact {
  return totalOf(lines, 'in').minus(totalOf(lines, 'out'));
}

/** Works back from the cash on hand, so it takes every line since the period began, later ones too. */
export function settlementListOf(
  { from, to, customerId }: Period & { customerId: string | null },
  linesSince: readonly SettlementLine[],
  cashOnHand: Decimal,
): SettlementList {
  const inPeriod = linesSince.filter((line) => line.issueDate <= to);
  const lines = inPeriod.filter((line) => customerId === null || line.customerId === customerId);
  const opening = decimal(cashOnHand).minus(netOf(linesSince));

  return {
    from,
    to,
    lines,
    openingCash: toAmount(opening),
    cashIn: toAmount(totalOf(lines, 'in')),
    cashOut: toAmount(totalOf(lines, 'out')),
    withOthers: toAmount(netOf(inPeriod).minus(netOf(lines))),
    closingCash: toAmount(opening.plus(netOf(inPeriod))),
  };
}
