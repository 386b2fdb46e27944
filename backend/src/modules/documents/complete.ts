import {
  dueDateOf,
  type DocumentLine,
  type RegisteredDocument,
  type SentDocument,
} from '@vanround/domain';

import { invalid } from '../../refusals';
import type { CustomerRow } from '../customers/tables';
import type { Rep } from '../sessions/service';
import type { Facts } from './facts';

/** Fills in the details that the sender left out. Refuses what the rep could never have had. */
export function completeDocument(
  sent: SentDocument,
  rep: Rep,
  customer: CustomerRow | null,
  facts: Facts,
): RegisteredDocument {
  const {
    warehouseId = rep.user.warehouseId,
    issueDate = facts.calendar.dateOf(new Date(sent.createdAt)),
  } = sent;
  if (!rep.allWarehouseIds.includes(warehouseId)) {
    throw invalid([{ path: ['warehouseId'], message: `"${warehouseId}" is not your warehouse` }]);
  }
  const original = facts.originals.get(sent.correctsDocumentId ?? '');

  return {
    buyer: customer && { name: customer.name, address: customer.address, taxId: customer.taxId },
    note: '',
    dueDate: dueDateOf(sent, issueDate, customer?.paymentDays ?? 0),
    deliveryDate: null,
    correctsDocumentId: null,
    correctsNumber: original?.userId === rep.user.id ? original.number : null,
    replacesDocumentId: null,
    stockUnverified: false,
    approvals: [],
    ...sent,
    warehouseId,
    issueDate,
    state: 'sent',
    rejectReason: null,
    lines: sent.lines.map((line, index) => completeLine(line, index, facts)),
  };
}

function completeLine(
  line: SentDocument['lines'][number],
  index: number,
  { products }: Facts,
): DocumentLine {
  const product = products.get(line.productId);
  if (!product) {
    const message = `There is no product "${line.productId}"`;
    throw invalid([{ path: ['lines', index, 'productId'], message }]);
  }
  return {
    name: product.name,
    sku: product.sku ?? product.id,
    unit: product.unit,
    weighted: product.weighted,
    vatRate: product.vatRate,
    rebatePct: '0',
    promotionName: null,
    isFree: false,
    correctsLineId: null,
    ...line,
  };
}
