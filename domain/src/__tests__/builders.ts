import { priceLines, totalsOf } from '../pricing';

export const TODAY = '2027-01-07';

export function aLine(productId, qty, more = {}) {
  return {
    id: `line-${productId}`,
    productId,
    name: productId,
    sku: productId,
    unit: 'pack',
    weighted: false,
    unitNet: '10.00',
    vatRate: '23',
    rebatePct: '0',
    discountPct: '0',
    origin: null,
    qty: String(qty),
    ...more,
  };
}

/** `required` is quantities by product, such as `{ A: 3 }`. */
export function aPromotion(required, rewardType, rewardValue, more = {}) {
  return {
    id: 'P1',
    name: 'January offer',
    requiredItems: Object.entries(required).map(([productId, qty]) => ({
      productId,
      qty: String(qty),
    })),
    rewardType,
    rewardValue,
    rewardProductId: null,
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
    ...more,
  };
}

export function aDocument({
  lines = [aLine('A', 1)],
  promotions = [],
  gifts = [],
  ...header
} = {}) {
  const document = {
    id: 'sale',
    number: 'INV/07A/00041',
    type: 'invoice',
    priceMode: 'net',
    paymentMethod: 'cash',
    customerId: 'larder',
    buyer: null,
    warehouseId: 'van',
    issueDate: TODAY,
    dueDate: null,
    correctsDocumentId: null,
    approvals: [],
    ...header,
  };
  const giftTerms = new Map(gifts.map((terms) => [terms.productId, terms]));
  const priced = priceLines({ ...document, lines, promotions, giftTerms, today: TODAY });
  return { ...document, lines: priced, ...totalsOf(priced) };
}
