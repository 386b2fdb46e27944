import type { DocumentLine } from '@vanround/domain';

import type { Content } from '../html';
import type { PrintContext } from '../page';
import { facts, parties, passage, section, signatures, totals } from '../parts';
import { table, type Column } from '../table';
import { quantityColumn } from './columns';
import type { PrintableDocument } from './printable';

export function packagingBody(
  { account, format, paper }: PrintContext,
  { buyer, issueDate, lines, note, totalNet }: PrintableDocument,
): Content {
  const columns: Column<DocumentLine>[] = [
    { heading: 'Packaging', cell: (line) => line.name },
    quantityColumn('Qty', format, (line) => line.qty),
    { heading: 'Deposit', isNumber: true, cell: (line) => format.money(line.unitNet) },
    { heading: 'Value', isNumber: true, cell: (line) => format.money(line.lineNet) },
  ];

  return [
    buyer && parties([{ role: 'Customer', ...buyer }]),
    facts([
      ['Issue date', format.fullDate(issueDate)],
      ['Issued by', account.user.name],
    ]),
    section(null, table(paper, columns, lines)),
    totals([], ['Deposit value', format.money(totalNet)]),
    passage('Nothing to pay', 'The deposit value is shown net, for information only.'),
    passage('Note', note),
    signatures('Handed over by', 'Received by'),
  ];
}
