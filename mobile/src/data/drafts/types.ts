import type {
  ApprovalRequest,
  CountState,
  Decimal,
  DocumentLine,
  Shortage,
  Totals,
} from '@vanround/domain';

import type { StoredCustomer } from '@/data/customers/reads';

import type { DraftHeader } from './tables';

export interface PricedLine extends DocumentLine {
  /**
   * Set on a line that keeps the price of an earlier document. It takes no discount, and can't go
   * past this quantity.
   */
  maxQty: Decimal | null;
  /** False for the free goods that a promotion adds by itself. */
  isEditable: boolean;
  /** The office has deleted the product since it was added. */
  isDiscontinued: boolean;
  countState: CountState | null;
  inVan: Decimal;
  /** Set when the line is priced below it. */
  minimumPrice: Decimal | null;
}

/** How the draft's prices differ from those that the rep was last shown. Amounts are gross. */
export interface PriceChange {
  totalBefore: Decimal;
  lines: { id: string; name: string; before: Decimal; after: Decimal }[];
}

/** A draft at today's prices. `buyer` is the listed customer's details or the one-off buyer. */
export interface Draft extends DraftHeader, Totals {
  lines: PricedLine[];
  correctsNumber: string | null;
  customer: StoredCustomer | null;
  priceChange: PriceChange | null;
  missingApprovals: ApprovalRequest[];
}

export interface Refusal<Name> {
  ok: false;
  refusal: Name;
  /** A sentence for the rep. */
  message: string;
}

export type LineRefusal = Refusal<
  'unknownProduct' | 'notOnSale' | 'badQuantity' | 'badDiscount' | 'tooManyLines'
>;

export type RegisterRefusal =
  | Refusal<
      | 'noLines'
      | 'tooLongToFiscalise'
      | 'buyer'
      | 'deliveryDate'
      | 'warehouse'
      | 'countAgain'
      | 'failedItem'
      | 'productGone'
      | 'saleRejected'
      | 'tooMuchReturned'
      | 'pricesChanged'
      | 'saleUnpaid'
      | 'notEnoughCash'
      | 'invalid'
    >
  | (Refusal<'shortage'> & { shortages: Shortage[]; stockUnverified: boolean })
  | (Refusal<'pinNeeded'> & { requests: ApprovalRequest[] });
