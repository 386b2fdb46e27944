export const DOCUMENT_TYPE_NAMES = ['order', 'invoice', 'receipt', 'delivery', 'return'] as const;
export type DocumentType = (typeof DOCUMENT_TYPE_NAMES)[number];

export interface DocumentRules {
  label: string;
  /** Starts its numbers, as in INV/07A/00041. */
  prefix: string;
  customer: 'listed' | 'listedOrOneOff' | 'optional';
  lines: 'sold' | 'returned';
  /** What it does to the van. Whatever takes stock down is checked against it. */
  stock: 'none' | 'down' | 'up';
  money: 'none' | 'charge' | 'refund';
  hasDeliveryDate: boolean;
  /** It starts in gross mode and goes to the fiscal printer. */
  isFiscal: boolean;
}

const SALE = {
  lines: 'sold',
  stock: 'down',
  money: 'charge',
  hasDeliveryDate: false,
  isFiscal: false,
} as const;

/** All that sets one type apart from another. Code reads this table and never compares names. */
export const DOCUMENT_TYPES: Record<DocumentType, DocumentRules> = {
  order: {
    ...SALE,
    label: 'Order',
    prefix: 'ORD',
    customer: 'listed',
    stock: 'none',
    money: 'none',
    hasDeliveryDate: true,
  },
  invoice: { ...SALE, label: 'Invoice', prefix: 'INV', customer: 'listedOrOneOff' },
  receipt: { ...SALE, label: 'Receipt', prefix: 'REC', customer: 'optional', isFiscal: true },
  delivery: { ...SALE, label: 'Delivery note', prefix: 'DEL', customer: 'listed' },
  return: {
    ...SALE,
    label: 'Return note',
    prefix: 'RET',
    customer: 'optional',
    lines: 'returned',
    stock: 'up',
    money: 'refund',
  },
};

export function documentNumber(prefix: string, seriesCode: string, counter: number): string {
  return `${prefix}/${seriesCode}/${String(counter).padStart(5, '0')}`;
}
