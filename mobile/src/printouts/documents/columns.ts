import type { Decimal, DocumentLine, Format } from '@vanround/domain';

import { html } from '../html';
import { withDetail } from '../parts';
import type { Column } from '../table';

export const PRODUCT_COLUMN: Column<DocumentLine> = {
  heading: 'Product',
  cell: ({ name, sku, promotionName }) =>
    withDetail(
      html`${name} <small class="sku">${sku}</small>`,
      promotionName && `Promotion: ${promotionName}`,
    ),
};

export function quantityColumn(
  heading: string,
  format: Format,
  quantityOf: (line: DocumentLine) => Decimal,
): Column<DocumentLine> {
  function cell(line: DocumentLine): string {
    const quantity = format.quantity(quantityOf(line), line);
    return line.weighted ? quantity : `${quantity} ${line.unit}`;
  }
  return { heading, isNumber: true, cell };
}
