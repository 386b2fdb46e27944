import { decimal, differenceOf, type DocumentLine, type Format } from '@vanround/domain';

import { html, type Content } from '../html';
import type { PrintContext } from '../page';
import { facts, passage, section, signatures } from '../parts';
import { longTable, type Column } from '../table';
import { PRODUCT_COLUMN, quantityColumn } from './columns';
import type { PrintableDocument } from './printable';
import { warehouseName } from './warehouseName';

const differs = (line: DocumentLine) => differenceOf(line) !== '0';

function signedDifference(line: DocumentLine, format: Format): Content {
  if (!differs(line)) return '–';
  const difference = differenceOf(line);
  return html`<b>${decimal(difference).gt(0) && '+'}${format.quantity(difference, line)}</b>`;
}

export function countBody(context: PrintContext, document: PrintableDocument): Content {
  const { account, format, paper } = context;
  const { lines } = document;
  const columns: Column<DocumentLine>[] = [
    PRODUCT_COLUMN,
    quantityColumn('Expected', format, (line) => line.expectedQty ?? line.qty),
    quantityColumn('Counted', format, (line) => line.qty),
    { heading: 'Difference', isNumber: true, cell: (line) => signedDifference(line, format) },
  ];

  return [
    facts([
      ['Warehouse', warehouseName(context, document.warehouseId)],
      ['Counted on', format.fullDate(document.issueDate)],
      ['Issued by', account.user.name],
      ['Lines that differ', `${lines.filter(differs).length} of ${lines.length}`],
    ]),
    section(null, longTable(paper, columns, lines)),
    passage('Note', document.note),
    signatures('Counted by', 'Checked by'),
  ];
}
