import { sum, toAmount, type Decimal, type LineTerms } from '@vanround/domain';

import type { Content } from '../html';
import { page, type PrintContext, type Printout } from '../page';
import { facts, section, signatures, totals } from '../parts';
import { longTable, table, type Column } from '../table';
import { nothing, repAndVan } from './reportParts';

interface StockItem extends Pick<LineTerms, 'name' | 'sku' | 'unit' | 'unitNet'> {
  isPackaging: boolean;
  qty: Decimal;
  value: Decimal;
}

const GOODS = { title: 'Goods', price: 'Net price', total: 'Net value', table: longTable };
const PACKAGING = { title: 'Packaging', price: 'Deposit', total: 'Deposit value', table };

function valued({ format, paper }: PrintContext, kind: typeof GOODS, items: StockItem[]): Content {
  if (items.length === 0) return null;

  const columns: Column<StockItem>[] = [
    { heading: 'Item', cell: (item) => item.name },
    { heading: 'SKU', isA4Only: true, cell: (item) => item.sku },
    { heading: 'Qty', isNumber: true, cell: (item) => format.number(item.qty) },
    { heading: 'Unit', cell: (item) => item.unit },
    { heading: kind.price, isNumber: true, cell: (item) => format.money(item.unitNet) },
    { heading: 'Value', isNumber: true, cell: (item) => format.money(item.value) },
  ];
  const value = toAmount(sum(items.map((item) => item.value)));
  return section(kind.title, [
    kind.table(paper, columns, items),
    totals([], [kind.total, format.money(value)]),
  ]);
}

export function stockPrintout(context: PrintContext, items: StockItem[], readAt: Date): Printout {
  const { fullDate, dateOf, time, number } = context.format;

  return page(context, {
    title: 'Van stock',
    reference: fullDate(dateOf(readAt)),
    body: [
      facts([...repAndVan(context), ['As at', time(readAt)], ['Items', number(items.length)]]),
      items.length === 0 && section(null, nothing('The van is empty.')),
      valued(
        context,
        GOODS,
        items.filter((item) => !item.isPackaging),
      ),
      valued(
        context,
        PACKAGING,
        items.filter((item) => item.isPackaging),
      ),
      signatures('Rep', 'Checked by'),
    ],
  });
}
