import type {
  DocumentLine,
  Packaging,
  PriceMode,
  Product,
  Promotion,
  RebateRule,
} from '../contracts';
import { decimal, type Decimal } from '../money';
import { priceLine } from './priceLine';
import type { LineAmounts } from './totals';

/** A product as it is offered to one customer. */
export type LineTerms = Pick<
  DocumentLine,
  'productId' | 'name' | 'sku' | 'unit' | 'weighted' | 'unitNet' | 'vatRate' | 'rebatePct'
>;

/** An earlier line whose price a return, or the copy of a rejected document, has to keep. */
export interface LineOrigin {
  line: DocumentLine;
  /** What earlier returns have taken of it. */
  taken: Pick<DocumentLine, 'qty' | 'lineNet' | 'lineVat'>;
}

/** What the rep has chosen. A draft has one line a product, apart from lines with an origin. */
export interface DraftLine extends LineTerms {
  id: string;
  qty: Decimal;
  discountPct: Decimal;
  origin: LineOrigin | null;
}

type OfferedProduct = Pick<
  Product,
  'id' | 'name' | 'sku' | 'unit' | 'weighted' | 'netPrice' | 'vatRate' | 'categoryId'
>;

/** `rebateRules` are those of the customer's rebate group. */
export function termsOf(product: OfferedProduct, rebateRules: readonly RebateRule[]): LineTerms {
  const { id, name, sku, unit, weighted, netPrice, vatRate } = product;
  const rebatePct = rebateOn(product, rebateRules);
  return { productId: id, name, sku, unit, weighted, unitNet: netPrice, vatRate, rebatePct };
}

/** A packaging line is worth its deposit, which bears no VAT and no rebate. */
export function termsOfPackaging({ id, name, depositNet }: Packaging): LineTerms {
  return {
    productId: id,
    name,
    sku: '',
    unit: 'pcs',
    weighted: false,
    unitNet: depositNet,
    vatRate: '0',
    rebatePct: '0',
  };
}

/** The product's own rule, or else its category's. Of two alike, the customer gets the better. */
function rebateOn({ id, categoryId }: OfferedProduct, rules: readonly RebateRule[]): Decimal {
  const own = rules.filter((rule) => rule.productId === id);
  const ofCategory = rules.filter((rule) => categoryId !== null && rule.categoryId === categoryId);
  const [best] = (own.length > 0 ? own : ofCategory).sort((a, b) =>
    decimal(b.percent).cmp(a.percent),
  );
  return best?.percent ?? '0';
}

export function withAmounts(
  line: DraftLine,
  amounts: LineAmounts,
  promotion?: Promotion,
): DocumentLine {
  return {
    id: line.id,
    productId: line.productId,
    name: line.name,
    sku: line.sku,
    unit: line.unit,
    weighted: line.weighted,
    qty: line.qty,
    unitNet: line.unitNet,
    vatRate: line.vatRate,
    rebatePct: line.rebatePct,
    discountPct: line.discountPct,
    promotionId: promotion?.id ?? null,
    promotionName: promotion?.name ?? null,
    isFree: false,
    expectedQty: null,
    correctsLineId: null,
    lineNet: amounts.lineNet,
    lineVat: amounts.lineVat,
    lineGross: amounts.lineGross,
  };
}

export function atNormalPrice(line: DraftLine, priceMode: PriceMode): DocumentLine {
  const { unitNet: netPrice, qty, rebatePct, discountPct, vatRate } = line;
  return withAmounts(
    line,
    priceLine({ priceMode, netPrice, qty, rebatePct, discountPct, vatRate }),
  );
}
