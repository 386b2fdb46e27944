import {
  CASH_DIRECTIONS,
  decimal,
  leftOnAccount,
  type CashEntry,
  type Settlement,
} from '@vanround/domain';

import { page, type PrintContext, type Printout } from './page';
import { facts, parties, passage, section, signatures, totals } from './parts';
import { table, type Column } from './table';

type PrintableEntry = Omit<CashEntry, 'state' | 'settledDocumentIds'> & { state: string };

const WORDING = {
  in: { role: 'Received from', total: 'Received' },
  out: { role: 'Paid to', total: 'Paid out' },
};

const DISCARDED = { title: 'Discarded', text: 'This entry was never booked.' };

export function cashEntryPrintout(context: PrintContext, entry: PrintableEntry): Printout {
  const { money, fullDate, time } = context.format;
  const { direction, amount, settlements } = entry;
  const settlesItems = settlements.length > 0;
  const rest = leftOnAccount(entry);
  const columns: Column<Settlement>[] = [
    { heading: 'In payment of', cell: (settlement) => settlement.number },
    { heading: 'Amount', isNumber: true, cell: (settlement) => money(settlement.amount) },
  ];

  return page(context, {
    title: CASH_DIRECTIONS[direction].label,
    reference: entry.number ?? fullDate(entry.issueDate),
    stamp: entry.state === 'discarded' ? DISCARDED : null,
    body: [
      parties([
        { role: WORDING[direction].role, name: entry.customerName ?? entry.payerText ?? '' },
      ]),
      facts([
        ['Date', fullDate(entry.issueDate)],
        ['Time', time(entry.createdAt)],
        ['Issued by', context.account.user.name],
      ]),
      settlesItems && section(null, table(context.paper, columns, settlements)),
      totals(
        [['Left on account', settlesItems && decimal(rest).gt(0) && money(rest)]],
        [WORDING[direction].total, money(amount)],
      ),
      passage('Note', entry.note),
      signatures('Paid by', 'Received by'),
    ],
  });
}
