export const DOCUMENT_TYPE_NAMES = [
  'order',
  'invoice',
  'receipt',
  'delivery',
  'return',
  'packagingOut',
  'packagingIn',
  'stockCount',
  'requirement',
  'goodsReceipt',
  'goodsIssue',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPE_NAMES)[number];

export interface DocumentRules {
  label: string;
  /** Starts its numbers, as in INV/07A/00041. */
  prefix: string;
  customer: 'listed' | 'listedOrOneOff' | 'optional' | 'none';
  /**
   * Sold and returned goods have prices. Packaging has a deposit, and what leaves the van goes on
   * the customer's packaging balance. Moved and counted goods have only quantities.
   */
  lines: 'sold' | 'returned' | 'packaging' | 'moved' | 'counted';
  /** What it does to the van. Whatever takes stock down is checked against it. */
  stock: 'none' | 'down' | 'up' | 'set';
  money: 'none' | 'charge' | 'refund';
  otherWarehouse: 'none' | 'source' | 'destination';
  hasDeliveryDate: boolean;
  /** It starts in gross mode and goes to the fiscal printer. */
  isFiscal: boolean;
}

const PLAIN = {
  money: 'none',
  otherWarehouse: 'none',
  hasDeliveryDate: false,
  isFiscal: false,
} as const;
const SALE = { ...PLAIN, lines: 'sold', stock: 'down', money: 'charge' } as const;
const PACKAGING = { ...PLAIN, customer: 'listed', lines: 'packaging' } as const;
const STOCK = { ...PLAIN, customer: 'none', lines: 'moved' } as const;

/** All that sets one type apart from another. Code reads this table and never compares names. */
export const DOCUMENT_TYPES: Record<DocumentType, DocumentRules> = {
  order: {
    ...PLAIN,
    label: 'Order',
    prefix: 'ORD',
    customer: 'listed',
    lines: 'sold',
    stock: 'none',
    hasDeliveryDate: true,
  },
  invoice: { ...SALE, label: 'Invoice', prefix: 'INV', customer: 'listedOrOneOff' },
  receipt: { ...SALE, label: 'Receipt', prefix: 'REC', customer: 'optional', isFiscal: true },
  delivery: { ...SALE, label: 'Delivery note', prefix: 'DEL', customer: 'listed' },
  return: {
    ...PLAIN,
    label: 'Return note',
    prefix: 'RET',
    customer: 'optional',
    lines: 'returned',
    stock: 'up',
    money: 'refund',
  },
  packagingOut: { ...PACKAGING, label: 'Packaging issued', prefix: 'PKO', stock: 'down' },
  packagingIn: { ...PACKAGING, label: 'Packaging accepted', prefix: 'PKI', stock: 'up' },
  stockCount: { ...STOCK, label: 'Stock count', prefix: 'CNT', lines: 'counted', stock: 'set' },
  requirement: {
    ...STOCK,
    label: 'Requirement',
    prefix: 'REQ',
    stock: 'none',
    otherWarehouse: 'source',
    hasDeliveryDate: true,
  },
  goodsReceipt: {
    ...STOCK,
    label: 'Goods receipt',
    prefix: 'GRN',
    stock: 'up',
    otherWarehouse: 'source',
  },
  goodsIssue: {
    ...STOCK,
    label: 'Goods issue',
    prefix: 'GIN',
    stock: 'down',
    otherWarehouse: 'destination',
  },
};

export function hasPrices({ type }: { type: DocumentType }): boolean {
  const { lines } = DOCUMENT_TYPES[type];
  return lines === 'sold' || lines === 'returned';
}

/** Whether its menu offers "Synchronise stock". */
export function isStockRelated({ type }: { type: DocumentType }): boolean {
  const { stock, lines } = DOCUMENT_TYPES[type];
  return stock !== 'none' || lines === 'moved';
}

/** What the office has withdrawn can be counted, moved and taken back, but not sold or issued. */
export function takesWithdrawn({ type }: { type: DocumentType }): boolean {
  const { stock, customer } = DOCUMENT_TYPES[type];
  return stock === 'down' ? customer === 'none' : stock !== 'none';
}

export function documentNumber(prefix: string, seriesCode: string, counter: number): string {
  return `${prefix}/${seriesCode}/${String(counter).padStart(5, '0')}`;
}
