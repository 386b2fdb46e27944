import { DOCUMENT_TYPES } from '@vanround/domain';

import type { Content } from '../html';
import type { PrintContext } from '../page';
import { facts, parties, passage, section, signatures } from '../parts';
import { longTable } from '../table';
import { PRODUCT_COLUMN, quantityColumn } from './columns';
import type { PrintableDocument } from './printable';
import { warehouseName } from './warehouseName';

export function movedBody(context: PrintContext, document: PrintableDocument): Content {
  const { account, format, paper } = context;
  const { otherWarehouse, stock } = DOCUMENT_TYPES[document.type];
  const van = warehouseName(context, document.warehouseId);
  const other = warehouseName(context, document.otherWarehouseId);
  const loadsVan = otherWarehouse === 'source';
  const columns = [PRODUCT_COLUMN, quantityColumn('Quantity', format, (line) => line.qty)];

  return [
    parties([
      { role: 'From', name: loadsVan ? other : van },
      { role: 'To', name: loadsVan ? van : other },
    ]),
    facts([
      ['Issue date', format.fullDate(document.issueDate)],
      ['Needed on', document.deliveryDate && format.fullDate(document.deliveryDate)],
      ['Issued by', account.user.name],
      ['Lines', format.number(document.lines.length)],
    ]),
    section(null, longTable(paper, columns, document.lines)),
    passage('Note', document.note),
    stock === 'none'
      ? signatures('Requested by', 'Approved by')
      : signatures('Handed over by', 'Received by'),
  ];
}
