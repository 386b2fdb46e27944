import {
  distinct,
  giftProductId,
  groupBy,
  hasPrices,
  isPackagingNote,
  takesWithdrawn,
  type CalendarDate,
} from '@vanround/domain';

import { readToday } from '@/data/account/today';
import { readProducts, type OfferedProduct, type ProductKind } from '@/data/products/reads';
import { readPromotionsFor } from '@/data/promotions/reads';
import type { Db } from '@/db/database';

import type { DraftHeader, Quote } from './tables';

export interface QuotedProduct extends OfferedProduct {
  quote: Quote;
}

interface Enquiry {
  productIds: readonly string[];
  customerId: string | null;
  today: CalendarDate;
  withWithdrawn?: boolean;
}

/** By product id. A withdrawn product has no entry unless it is asked for. */
export async function readQuotes(db: Db, enquiry: Enquiry): Promise<Map<string, QuotedProduct>> {
  const running = await readPromotionsFor(db, enquiry);
  const withGifts = distinct([...enquiry.productIds, ...running.map(giftProductId)]);
  const products = await readProducts(db, withGifts, enquiry.customerId, enquiry);
  const byFirstProduct = groupBy(running, (promotion) => promotion.requiredItems[0]?.productId);

  const quoted = new Map<string, QuotedProduct>();
  for (const id of enquiry.productIds) {
    const product = products.get(id);
    if (!product) continue;

    const promotions = byFirstProduct.get(id) ?? [];
    const gifts = promotions.flatMap(
      (promotion) => products.get(giftProductId(promotion) ?? '')?.terms ?? [],
    );
    quoted.set(id, { ...product, quote: { terms: product.terms, promotions, gifts } });
  }
  return quoted;
}

/** What a document's lines may hold. */
export function productKindOf(document: Pick<DraftHeader, 'type'>): ProductKind {
  if (hasPrices(document)) return 'goods';
  return isPackagingNote(document) ? 'packaging' : 'any';
}

/** By product id, for those of the products that this document can take. */
export async function readQuotesFor(
  db: Db,
  document: Pick<DraftHeader, 'type' | 'customerId'>,
  productIds: readonly string[],
  now: Date,
): Promise<Map<string, Quote>> {
  const today = await readToday(db, now);
  const quoted = await readQuotes(db, {
    productIds,
    customerId: document.customerId,
    today,
    withWithdrawn: takesWithdrawn(document),
  });
  const kind = productKindOf(document);

  const quotes = new Map<string, Quote>();
  for (const [id, { quote, isPackaging }] of quoted) {
    if (kind === 'any' || isPackaging === (kind === 'packaging')) quotes.set(id, quote);
  }
  return quotes;
}
