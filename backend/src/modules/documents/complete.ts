import {
  DOCUMENT_TYPES,
  dueDateOf,
  type DocumentLine,
  type DocumentRules,
  type RegisteredDocument,
  type SentDocument,
} from '@vanround/domain';

import { toUtc } from '../../db/columns';
import { invalid } from '../../refusals';
import type { CustomerRow } from '../customers/tables';
import type { Rep } from '../sessions/service';
import type { Facts } from './facts';
import type { Goods } from './goods';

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
    otherWarehouseId: null,
    note: '',
    dueDate: dueDateOf(sent, issueDate, customer?.paymentDays ?? 0),
    deliveryDate: null,
    correctsDocumentId: null,
    correctsNumber: original?.userId === rep.user.id ? original.number : null,
    replacesDocumentId: null,
    creditedBefore: null,
    sourceDocumentIds: null,
    stockUnverified: false,
    approvals: [],
    ...sent,
    createdAt: toUtc(sent.createdAt),
    warehouseId,
    issueDate,
    state: 'sent',
    rejectReason: null,
    lines: completeLines(sent, facts),
  };
}

const GOODS_ON_LINES: Record<DocumentRules['lines'], Goods['kind'][]> = {
  sold: ['product'],
  returned: ['product'],
  packaging: ['packaging'],
  moved: ['product', 'packaging'],
  counted: ['product', 'packaging'],
};

function completeLines({ type, lines }: SentDocument, facts: Facts): DocumentLine[] {
  const allowed = GOODS_ON_LINES[DOCUMENT_TYPES[type].lines];

  return lines.map((line, index) => {
    const goods = facts.goods.get(line.productId);
    if (!goods || !allowed.includes(goods.kind)) {
      const message = `There is no ${allowed.join(' or ')} "${line.productId}"`;
      throw invalid([{ path: ['lines', index, 'productId'], message }]);
    }
    if (goods.kind === 'packaging' && !Number.isInteger(Number(line.qty))) {
      throw invalid([{ path: ['lines', index, 'qty'], message: 'Must be a whole number' }]);
    }
    return {
      promotionName: null,
      isFree: false,
      expectedQty: null,
      correctsLineId: null,
      ...goods.terms,
      ...line,
    };
  });
}
