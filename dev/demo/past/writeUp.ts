import {
  DOCUMENT_TYPES,
  documentNumber,
  dueDateOf,
  isCount,
  plusDays,
  priceLines,
  termsOf,
  termsOfPackaging,
  totalsOf,
  type DocumentLine,
  type DocumentType,
  type ErpCustomer,
  type PaymentMethod,
  type PriceMode,
  type SentDocument,
} from '@vanround/domain';

import { PACKAGINGS, PRODUCTS, promotionsAround, REBATE_RULES } from '../catalogue';
import { uuidFor } from './earlierPhone';
import { calendar } from './moments';

export interface PastDocument {
  type: DocumentType;
  at: Date;
  /** Quantities by product or packaging. */
  basket: Record<string, string>;
  customer?: ErpCustomer;
  paymentMethod?: PaymentMethod;
  otherWarehouseId?: string;
  /** Today's receipt is left for the rep to fiscalise. */
  isOfToday?: boolean;
}

/** Prices and numbers the documents as a phone would have. */
export function writeUp(documents: PastDocument[], seriesCode: string): SentDocument[] {
  return documents.map((document) => {
    const counter = documents.filter(({ type }) => type === document.type).indexOf(document) + 1;
    return registered(
      document,
      documentNumber(DOCUMENT_TYPES[document.type].prefix, seriesCode, counter),
    );
  });
}

function registered(document: PastDocument, number: string): SentDocument {
  const { type, at, customer, paymentMethod = 'cash', otherWarehouseId } = document;
  const { isFiscal, hasDeliveryDate } = DOCUMENT_TYPES[type];
  const issueDate = calendar.dateOf(at);
  const priceMode = isFiscal ? 'gross' : 'net';
  const lines = linesOf(document, number, priceMode);

  return {
    ...totalsOf(lines),
    id: uuidFor(number),
    number,
    type,
    customerId: customer?.id ?? null,
    otherWarehouseId,
    priceMode,
    paymentMethod,
    fiscalised: isFiscal && !document.isOfToday,
    createdAt: at.toISOString(),
    issueDate,
    dueDate: dueDateOf({ type, paymentMethod }, issueDate, customer?.paymentDays ?? 0),
    deliveryDate: hasDeliveryDate ? plusDays(issueDate, 1) : null,
    lines,
  };
}

function linesOf(
  { type, at, basket, customer }: PastDocument,
  number: string,
  priceMode: PriceMode,
): DocumentLine[] {
  const rebates = REBATE_RULES.filter((rule) => rule.rebateGroupId === customer?.rebateGroupId);
  const onOffer = [
    ...PRODUCTS.map((product) => termsOf(product, rebates)),
    ...PACKAGINGS.map(termsOfPackaging),
  ];
  const lines = onOffer.flatMap((terms) => {
    const qty = basket[terms.productId];
    return qty
      ? { ...terms, id: uuidFor(number + terms.productId), qty, discountPct: '0', origin: null }
      : [];
  });

  const today = calendar.dateOf(at);
  const promotions = promotionsAround(today);
  const priced = priceLines({ type, priceMode, lines, today, promotions, giftTerms: new Map() });
  return isCount({ type }) ? priced.map((line) => ({ ...line, expectedQty: line.qty })) : priced;
}
