import { distinct, giftProductId, type CalendarDate, type Pricing } from '@vanround/domain';
import { and, gte, lte, sql } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';

import { readProducts } from '../products/reads';
import { promotions } from './tables';

interface Basket {
  productIds: readonly string[];
  customerId: string | null;
  today: CalendarDate;
}

const firstRequiredProduct = sql`${promotions.requiredItems} ->> '$[0].productId'`;

/** The promotions that might apply to these products, as `priceLines` takes them. */
export async function readPromotionsFor(
  db: Db,
  { productIds, customerId, today }: Basket,
): Promise<Pick<Pricing, 'promotions' | 'giftTerms'>> {
  const candidates = await db
    .select()
    .from(promotions)
    .where(
      and(
        lte(promotions.validFrom, today),
        gte(promotions.validTo, today),
        isOneOf(firstRequiredProduct, productIds),
      ),
    );

  const gifts = await readProducts(db, distinct(candidates.map(giftProductId)), customerId);
  const giftTerms = new Map([...gifts].map(([id, gift]) => [id, gift.terms]));
  return { promotions: candidates, giftTerms };
}
