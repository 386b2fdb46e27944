import { decimal, roundToCent, sum, type Exact } from '@vanround/domain';
import { z } from 'zod';

// The part of NoviAPI 1.0.4's receipt that a van sale can need. Any other field is refused.

const money = z.string().regex(/^\d{1,9}(\.\d{1,2})?$/);
const text = (maxLength: number) => z.string().min(1).max(maxLength);

const articleSchema = z.strictObject({
  name: text(60),
  ptu: z.string().regex(/^[A-G]$/),
  quantity: z.string().regex(/^\d{1,9}(\.\d{1,6})?$/),
  price: money,
  value: money,
  unit: text(4).optional(),
  description: text(117).optional(),
  discount_markup: z
    .strictObject({
      type: z.enum(['value_discount', 'value_markup']),
      name: text(20).optional(),
      value: money,
    })
    .optional(),
});
type Article = z.infer<typeof articleSchema>;

const namedPayment = z.strictObject({ name: text(24).optional(), value: money });
const paymentSchema = z.union([
  z.strictObject({ cash: z.strictObject({ value: money }) }),
  z.strictObject({ transfer: namedPayment }),
  z.strictObject({ credit: namedPayment }),
]);

const systemInfoSchema = z.strictObject({
  cashier_name: text(32).optional(),
  cash_number: text(8).optional(),
  system_number: z
    .strictObject({ print_as: z.enum(['text', 'barcode', 'qrcode']), value: text(512) })
    .optional(),
});

export const receiptRequestSchema = z.strictObject({
  receipt: z.strictObject({
    items: z
      .array(z.strictObject({ article: articleSchema }))
      .min(1)
      .max(255),
    payments: z.array(paymentSchema).min(1).max(16).optional(),
    summary: z.strictObject({ total: money, pay_in: money, change: money.optional() }),
    buyer: z.strictObject({ nip: text(16) }).optional(),
    system_info: systemInfoSchema.optional(),
  }),
});
export type Receipt = z.infer<typeof receiptRequestSchema>['receipt'];

function chargeFor({ value, discount_markup: adjustment }: Article): Exact {
  if (!adjustment) return decimal(value);
  const isDiscount = adjustment.type === 'value_discount';
  return isDiscount
    ? decimal(value).minus(adjustment.value)
    : decimal(value).plus(adjustment.value);
}

/** A printer works every sum out again, and won't print a receipt that disagrees with it. */
export function findWrongSum({ items, summary }: Receipt): string | null {
  const articles = items.map((item) => item.article);
  for (const article of articles) {
    const value = roundToCent(decimal(article.quantity).times(article.price));
    if (!value.eq(article.value)) return `Wrong value of ${article.name}`;
    if (chargeFor(article).lt(0)) return `Discount exceeds the value of ${article.name}`;
  }
  return sum(articles.map(chargeFor)).eq(summary.total) ? null : 'Wrong total';
}
