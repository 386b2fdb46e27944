import type { Format, SettlementLine, SettlementList } from '@vanround/domain';

import { page, type PrintContext, type Printout } from '../page';
import { facts, section, signatures, together, withDetail } from '../parts';
import { longTable, type Column } from '../table';
import { cashTotals, nothing, repAndVan } from './reportParts';

function describe({ number, settlements, note }: SettlementLine): string {
  const settled = settlements.map((settlement) => settlement.number).join(', ');
  return [number, settled && `settles ${settled}`, note].filter(Boolean).join(' · ');
}

function columnsIn({ dayAndMonth, money, time }: Format): Column<SettlementLine>[] {
  return [
    {
      heading: 'Settlement',
      cell: (line) => withDetail(line.name ?? 'No customer', describe(line)),
    },
    { heading: 'Date', isNumber: true, cell: (line) => dayAndMonth(line.issueDate) },
    { heading: 'Time', isNumber: true, cell: (line) => time(line.createdAt) },
    {
      heading: 'In',
      isNumber: true,
      cell: (line) => line.direction === 'in' && money(line.amount),
    },
    {
      heading: 'Out',
      isNumber: true,
      cell: (line) => line.direction === 'out' && money(line.amount),
    },
  ];
}

export function settlementsPrintout(
  context: PrintContext,
  { customerName, ...list }: SettlementList & { customerName: string | null },
): Printout {
  const { format, paper } = context;
  const { from, to, lines } = list;

  return page(context, {
    title: 'Settlement list',
    reference:
      from === to ? format.fullDate(to) : `${format.fullDate(from)} – ${format.fullDate(to)}`,
    body: [
      facts([
        ...repAndVan(context),
        ['Customer', customerName ?? 'Everyone'],
        ['Settlements', format.number(lines.length)],
      ]),
      section(
        null,
        lines.length > 0
          ? longTable(paper, columnsIn(format), lines)
          : nothing('No cash changed hands.'),
      ),
      together([cashTotals(format, list), signatures('Rep', 'Checked by')]),
    ],
  });
}
