import type { CalendarDate } from '../calendar';
import type { DocumentLine, PriceMode, Promotion } from '../contracts';
import { DOCUMENT_TYPES, type DocumentType } from '../documents/documentTypes';
import { byId } from '../lists';
import { applyOffer } from './applyOffer';
import { atNormalPrice, withAmounts, type DraftLine, type LineOrigin } from './draftLines';
import { rankOffers, type GiftTerms } from './offers';
import { shareOf } from './origins';

export interface Pricing {
  type: DocumentType;
  priceMode: PriceMode;
  lines: readonly DraftLine[];
  today: CalendarDate;
  promotions: readonly Promotion[];
  /** By product id, the terms of what the promotions give away: see `giftProductId`. */
  giftTerms: GiftTerms;
}

/** Prices a draft afresh. Its lines keep their order and ids, and free lines follow them. */
export function priceLines(pricing: Pricing): DocumentLine[] {
  const kind = DOCUMENT_TYPES[pricing.type].lines;
  if (kind === 'moved' || kind === 'counted') return pricing.lines.map(withoutPrice);

  const promoted = kind === 'sold' ? promotedLines(pricing) : [];
  const promotedById = byId(promoted);

  const lines = pricing.lines.map((line) => {
    if (line.origin) return atEarlierPrice(line, line.origin, kind === 'returned');
    return promotedById.get(line.id) ?? atNormalPrice(line, pricing.priceMode);
  });
  return [...lines, ...promoted.filter((line) => line.isFree)];
}

function withoutPrice(line: DraftLine): DocumentLine {
  const unpriced = { ...line, unitNet: '0.00', vatRate: '0', rebatePct: '0', discountPct: '0' };
  return withAmounts(unpriced, { lineNet: '0.00', lineVat: '0.00', lineGross: '0.00' });
}

function promotedLines({ lines, promotions, today, giftTerms, priceMode }: Pricing) {
  const running = promotions.filter(
    ({ validFrom, validTo }) => validFrom <= today && today <= validTo,
  );
  const atTodaysPrices = lines.filter((line) => !line.origin);

  const promoted: DocumentLine[] = [];
  const takenProducts = new Set<string>();
  for (const offer of rankOffers(atTodaysPrices, running, giftTerms)) {
    const productIds = offer.promotion.requiredItems.map((item) => item.productId);
    if (productIds.some((id) => takenProducts.has(id))) continue;

    const offerLines = applyOffer(offer, priceMode);
    if (!offerLines) continue;
    promoted.push(...offerLines);
    for (const id of productIds) takenProducts.add(id);
  }
  return promoted;
}

function atEarlierPrice(
  { id, qty }: DraftLine,
  origin: LineOrigin,
  isReturn: boolean,
): DocumentLine {
  const correctsLineId = isReturn ? origin.line.id : null;
  return {
    ...origin.line,
    ...shareOf(origin, qty),
    id,
    qty,
    correctsLineId,
    countedQty: null,
    countedIn: null,
  };
}
