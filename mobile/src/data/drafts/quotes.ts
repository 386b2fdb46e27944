import { giftProductId, groupBy, type CalendarDate, type DocumentLine } from '@vanround/domain';

import { readProducts, type OfferedProduct } from '@/data/products/reads';
import { readPromotionsFor } from '@/data/promotions/reads';
import type { Db } from '@/db/database';

import type { NewLine, Quote } from './tables';

export interface QuotedProduct extends OfferedProduct {
  quote: Quote;
}

interface Enquiry {
  productIds: readonly string[];
  customerId: string | null;
  today: CalendarDate;
}

/** By product id. A product that the office has deleted has no entry. */
export async function readQuotes(db: Db, enquiry: Enquiry): Promise<Map<string, QuotedProduct>> {
  const products = await readProducts(db, enquiry.productIds, enquiry.customerId);
  const { promotions: running, giftTerms } = await readPromotionsFor(db, enquiry);
  const byFirstProduct = groupBy(running, (promotion) => promotion.requiredItems[0]?.productId);

  const quoted = new Map<string, QuotedProduct>();
  for (const [id, product] of products) {
    const promotions = byFirstProduct.get(id) ?? [];
    const gifts = promotions.flatMap(
      (promotion) => giftTerms.get(giftProductId(promotion) ?? '') ?? [],
    );
    quoted.set(id, { ...product, quote: { terms: product.terms, promotions, gifts } });
  }
  return quoted;
}

export function quoteFrom(earlier: DocumentLine): Quote {
  return { terms: earlier, promotions: [], gifts: [] };
}

export type LineChoice = Omit<NewLine, 'id' | 'draftId'>;

export function lineAtTodaysPrice(quote: Quote, qty: string, discountPct = '0'): LineChoice {
  return {
    productId: quote.terms.productId,
    qty,
    discountPct,
    originLineId: null,
    seenQuote: quote,
  };
}

export function lineAtEarlierPrice(earlier: DocumentLine, qty: string): LineChoice {
  const { id, productId, discountPct } = earlier;
  return { productId, qty, discountPct, originLineId: id, seenQuote: quoteFrom(earlier) };
}
