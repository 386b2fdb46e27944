import type { DocumentLine, PriceMode } from '../contracts';
import {
  decimal,
  divideToCent,
  percentOf,
  roundToCent,
  sum,
  toQuantity,
  ZERO,
  type Exact,
} from '../money';
import { atNormalPrice, withAmounts, type DraftLine } from './draftLines';
import type { Offer } from './offers';
import { roundLine } from './priceLine';
import { totalsOf } from './totals';

type Part = Offer['parts'][number];

/** The lines that an offer takes, at its prices, and its free line. Null if it would cost more. */
export function applyOffer(offer: Offer, priceMode: PriceMode): DocumentLine[] | null {
  const { promotion, parts, gift } = offer;

  function promoted(line: DraftLine, exactNet: Exact): DocumentLine {
    return withAmounts(line, roundLine(exactNet, line.vatRate, priceMode), promotion);
  }

  function reduced({ item }: Part, saving: Exact): DocumentLine {
    return promoted(item.line, item.unitPrice.times(item.qty).minus(saving));
  }

  if (gift) {
    const freeLine = promoted(freeDraftLine(promotion.id, gift), ZERO);
    return [...parts.map((part) => reduced(part, ZERO)), { ...freeLine, isFree: true }];
  }
  if (promotion.rewardType === 'percent') {
    return parts.map((part) => reduced(part, percentOf(part.value, promotion.rewardValue)));
  }

  const shares = spreadByValue(offer.bundles.times(promotion.rewardValue), parts);
  const lines = shares.map(({ part, share }) => reduced(part, part.value.minus(share)));
  if (shares.every(({ part, share }) => share.lte(part.value))) return lines;

  // A saving of a cent or less can turn into a rise once each line is rounded.
  const normalLines = parts.map(({ item }) => atNormalPrice(item.line, priceMode));
  return costsMore(lines, normalLines) ? null : lines;
}

/** Its id holds until the document is registered, when it gets a uuid like any other line. */
function freeDraftLine(promotionId: string, { terms, qty }: NonNullable<Offer['gift']>): DraftLine {
  return {
    id: `free:${promotionId}`,
    productId: terms.productId,
    name: terms.name,
    sku: terms.sku,
    unit: terms.unit,
    weighted: terms.weighted,
    vatRate: terms.vatRate,
    qty: toQuantity(qty),
    unitNet: '0.00',
    rebatePct: '0',
    discountPct: '0',
    origin: null,
  };
}

/** Each part takes its share of what is left, so the last one takes the odd cent. */
function spreadByValue(price: Exact, parts: Part[]): { part: Part; share: Exact }[] {
  let priceLeft = roundToCent(price);
  let valueLeft = sum(parts.map((part) => part.value));

  return parts.map((part) => {
    const share = part.value.eq(valueLeft)
      ? priceLeft
      : divideToCent(priceLeft.times(part.value), valueLeft);
    priceLeft = priceLeft.minus(share);
    valueLeft = valueLeft.minus(part.value);
    return { part, share };
  });
}

function costsMore(lines: DocumentLine[], normalLines: DocumentLine[]): boolean {
  const offered = totalsOf(lines);
  const normal = totalsOf(normalLines);
  return (
    decimal(offered.totalNet).gt(normal.totalNet) ||
    decimal(offered.totalGross).gt(normal.totalGross)
  );
}
