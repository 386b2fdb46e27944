import type { Decimal, DocumentLine } from '@vanround/domain';

import type { NewLine, Quote } from './tables';

/** A line that is not on a draft yet. */
export type LineChoice = Omit<NewLine, 'id' | 'draftId'>;

export function quoteFrom(line: DocumentLine): Quote {
  const { productId, name, sku, unit, weighted, unitNet, vatRate, rebatePct } = line;
  const terms = { productId, name, sku, unit, weighted, unitNet, vatRate, rebatePct };
  return { terms, promotions: [], gifts: [] };
}

export function lineAtTodaysPrice(quote: Quote, qty: Decimal, discountPct = '0'): LineChoice {
  return {
    productId: quote.terms.productId,
    qty,
    discountPct,
    countState: null,
    originLineId: null,
    seenQuote: quote,
  };
}

export function lineAtEarlierPrice(earlier: DocumentLine, qty: Decimal): LineChoice {
  const { id, productId, discountPct } = earlier;
  return {
    productId,
    qty,
    discountPct,
    countState: null,
    originLineId: id,
    seenQuote: quoteFrom(earlier),
  };
}

/** For documents without prices, whose lines can be taken over as they are. */
export function sameQuantities(lines: readonly DocumentLine[]): LineChoice[] {
  return lines.map((line) => lineAtTodaysPrice(quoteFrom(line), line.qty));
}
