import { decimal, MAX_FISCAL_LINES, toAmount, type Decimal } from '@vanround/domain';

import type { FiscalReceipt } from '../fiscalPrinter';

/** On one line and within the field's length. Blank text gives undefined, so the field is left out. */
function fitted(text: string, maxLength: number): string | undefined {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.slice(0, maxLength).join('') || undefined;
}

function adjustmentOf(amount: Decimal) {
  const change = decimal(amount);
  if (change.eq(0)) return undefined;
  return { type: change.lt(0) ? 'value_discount' : 'value_markup', value: toAmount(change.abs()) };
}

function articleOf(line: FiscalReceipt['lines'][number]) {
  return {
    name: fitted(line.name, 60),
    ptu: line.vatLetter,
    quantity: line.qty,
    unit: fitted(line.unit, 4),
    price: line.price,
    value: line.value,
    discount_markup: adjustmentOf(line.adjustment),
  };
}

export function receiptBody({
  number,
  cashier,
  buyerTaxId,
  paymentMethod,
  total,
  lines,
}: FiscalReceipt) {
  if (lines.length > MAX_FISCAL_LINES) {
    throw new Error(`The fiscal printer takes up to ${MAX_FISCAL_LINES} lines on a receipt.`);
  }
  const nip = fitted(buyerTaxId?.replace(/[\s-]/g, '') ?? '', 16);

  return {
    receipt: {
      items: lines.map((line) => ({ article: articleOf(line) })),
      // NoviAPI has the same three names for its forms of payment.
      payments: [{ [paymentMethod]: { value: total } }],
      summary: { total, pay_in: total },
      buyer: nip && { nip },
      system_info: {
        cashier_name: fitted(cashier, 32),
        system_number: { print_as: 'text', value: number },
      },
    },
  };
}
