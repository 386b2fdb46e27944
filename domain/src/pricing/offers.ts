import type { Promotion } from '../contracts';
import {
  decimal,
  divideToWhole,
  lessPercent,
  percentOf,
  roundDown,
  smallerOf,
  sum,
  ZERO,
  type Exact,
} from '../money';
import type { DraftLine, LineTerms } from './draftLines';
import { unitPriceOf } from './priceLine';

interface BasketItem {
  line: DraftLine;
  qty: Exact;
  unitPrice: Exact;
}

/** A promotion whose required quantities are on the document, with what it would save. */
export interface Offer {
  promotion: Promotion;
  bundles: Exact;
  /** Each required product, with the net value of its units that are in the bundles. */
  parts: { item: BasketItem; value: Exact }[];
  gift: { terms: LineTerms; qty: Exact } | null;
  saving: Exact;
}

export type GiftTerms = ReadonlyMap<string, LineTerms>;

export function giftProductId(promotion: Promotion): string | null {
  if (promotion.rewardType !== 'freeItem') return null;
  return promotion.rewardProductId ?? promotion.requiredItems[0]?.productId ?? null;
}

const idOrder = new Intl.Collator('en', { numeric: true });

/** The largest saving first. A tie goes to the lower id. */
export function rankOffers(
  lines: readonly DraftLine[],
  promotions: readonly Promotion[],
  giftTerms: GiftTerms,
): Offer[] {
  const basket = new Map<string, BasketItem>();
  for (const line of lines) {
    basket.set(line.productId, { line, qty: decimal(line.qty), unitPrice: unitPriceOf(line) });
  }

  const offers: Offer[] = [];
  for (const promotion of promotions) {
    const offer = offerOf(promotion, basket, giftTerms);
    if (offer) offers.push(offer);
  }
  return offers.sort(
    (a, b) => b.saving.cmp(a.saving) || idOrder.compare(a.promotion.id, b.promotion.id),
  );
}

function offerOf(
  promotion: Promotion,
  basket: Map<string, BasketItem>,
  giftTerms: GiftTerms,
): Offer | null {
  const match = matchBundles(promotion, basket);
  if (!match) return null;

  const { bundles, parts } = match;
  const { rewardType, rewardValue } = promotion;
  if (rewardType === 'freeItem') {
    const gift = giftOf(promotion, bundles, giftTerms);
    if (!gift) return null;
    const saving = lessPercent(gift.qty.times(gift.terms.unitNet), gift.terms.rebatePct);
    return { promotion, bundles, parts, gift, saving };
  }

  const value = sum(parts.map((part) => part.value));
  const saving =
    rewardType === 'percent'
      ? percentOf(value, rewardValue)
      : value.minus(bundles.times(rewardValue));
  return saving.gt(ZERO) ? { promotion, bundles, parts, gift: null, saving } : null;
}

function matchBundles({ requiredItems }: Promotion, basket: Map<string, BasketItem>) {
  const needs: { item: BasketItem; perBundle: Exact }[] = [];
  for (const { productId, qty } of requiredItems) {
    const item = basket.get(productId);
    if (!item) return null;
    needs.push({ item, perBundle: decimal(qty) });
  }

  const bundles = needs
    .map(({ item, perBundle }) => divideToWhole(item.qty, perBundle))
    .reduce(smallerOf);
  if (bundles.eq(ZERO)) return null;

  const parts = needs.map(({ item, perBundle }) => ({
    item,
    value: item.unitPrice.times(perBundle.times(bundles)),
  }));
  return { bundles, parts };
}

/** Nothing, if the office has deleted the free product or less than one unit has been earned. */
function giftOf(promotion: Promotion, bundles: Exact, giftTerms: GiftTerms): Offer['gift'] {
  const terms = giftTerms.get(giftProductId(promotion) ?? '');
  if (!terms) return null;

  const qty = roundDown(bundles.times(promotion.rewardValue), terms.weighted ? 3 : 0);
  return qty.gt(ZERO) ? { terms, qty } : null;
}
