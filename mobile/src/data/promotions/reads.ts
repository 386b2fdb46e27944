import type { CalendarDate, Promotion } from '@vanround/domain';
import { and, gte, lte, sql } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';

import { promotions } from './tables';

interface Basket {
  productIds: readonly string[];
  today: CalendarDate;
}

const firstRequiredProduct = sql`${promotions.requiredItems} ->> '$[0].productId'`;

/** The running promotions that might apply to these products. */
export async function readPromotionsFor(
  db: Db,
  { productIds, today }: Basket,
): Promise<Promotion[]> {
  return db
    .select()
    .from(promotions)
    .where(
      and(
        lte(promotions.validFrom, today),
        gte(promotions.validTo, today),
        isOneOf(firstRequiredProduct, productIds),
      ),
    );
}
