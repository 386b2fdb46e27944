import {
  decimal,
  DOCUMENT_TYPES,
  PAYMENT_METHOD_LABELS,
  quotedPrice,
  vatSummaryOf,
  type DocumentLine,
  type Format,
} from '@vanround/domain';

import { html, type Content } from '../html';
import type { PrintContext } from '../page';
import { facts, parties, passage, section, signatures, together, totals } from '../parts';
import { longTable, table, type Column } from '../table';
import { PRODUCT_COLUMN, quantityColumn } from './columns';
import { paymentTerms } from './paymentTerms';
import type { PrintableDocument } from './printable';

/** "5%+10%": the rebate, and then the discount on what it leaves. */
function discountOf({ rebatePct, discountPct }: DocumentLine, { percent }: Format): string {
  const given = [rebatePct, discountPct].filter((share) => decimal(share).gt(0));
  return given.map(percent).join('+') || '–';
}

function linesTable({ format, paper }: PrintContext, { lines, priceMode }: PrintableDocument) {
  const { money, percent } = format;
  const isNet = priceMode === 'net';
  const priceOf = (line: DocumentLine) => money(quotedPrice(line.unitNet, line.vatRate, priceMode));

  const columns: Column<DocumentLine>[] = [
    PRODUCT_COLUMN,
    quantityColumn('Qty', format, (line) => line.qty),
    { heading: isNet ? 'Net price' : 'Gross price', isNumber: true, cell: priceOf },
    { heading: 'Discount', isNumber: true, cell: (line) => discountOf(line, format) },
    { heading: 'VAT', isNumber: true, cell: (line) => percent(line.vatRate) },
    { heading: 'Net', isNumber: true, isA4Only: !isNet, cell: (line) => money(line.lineNet) },
    { heading: 'Gross', isNumber: true, isA4Only: isNet, cell: (line) => money(line.lineGross) },
  ];
  return longTable(paper, columns, lines);
}

function vatTable({ format: { money, percent }, paper }: PrintContext, lines: DocumentLine[]) {
  return table(
    paper,
    [
      { heading: 'VAT rate', cell: (rate) => percent(rate.vatRate) },
      { heading: 'Net', isNumber: true, cell: (rate) => money(rate.totalNet) },
      { heading: 'VAT', isNumber: true, cell: (rate) => money(rate.totalVat) },
      { heading: 'Gross', isNumber: true, cell: (rate) => money(rate.totalGross) },
    ],
    vatSummaryOf(lines),
  );
}

function ending({ type, fiscalised }: PrintableDocument): Content {
  if (!DOCUMENT_TYPES[type].isFiscal) return signatures('For the seller', 'For the buyer');
  const standing = fiscalised
    ? 'The sale has been fiscalised.'
    : 'The sale has not been fiscalised.';
  return passage('Not a fiscal receipt', standing);
}

export function pricedBody(context: PrintContext, document: PrintableDocument): Content {
  const { money, fullDate } = context.format;
  const { buyer, dueDate, deliveryDate } = document;
  const isRefund = DOCUMENT_TYPES[document.type].money === 'refund';

  const sums = totals(
    [
      ['Net', money(document.totalNet)],
      ['VAT', money(document.totalVat)],
    ],
    [isRefund ? 'Total refund' : 'Total', money(document.totalGross)],
  );

  return [
    buyer && parties([{ role: 'Buyer', ...buyer }]),
    facts([
      ['Issue date', fullDate(document.issueDate)],
      ['Due date', dueDate && fullDate(dueDate)],
      ['Delivery date', deliveryDate && fullDate(deliveryDate)],
      ['Original document', document.correctsNumber],
      ['Payment', PAYMENT_METHOD_LABELS[document.paymentMethod]],
      ['Issued by', context.account.user.name],
    ]),
    section(null, linesTable(context, document)),
    together([
      html`<div class="summary">${section(null, vatTable(context, document.lines))} ${sums}</div>`,
      paymentTerms(context, document),
      passage('Note', document.note),
      ending(document),
    ]),
  ];
}
