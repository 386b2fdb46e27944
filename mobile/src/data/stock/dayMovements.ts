import {
  movementsOf,
  type CalendarDate,
  type Movement,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { readAccount } from '../account/reads';
import { documents } from '../documents/tables';

export interface ProductMovement extends Pick<Movement, 'change' | 'isCount'> {
  document: RegisteredDocument;
}

/** What that day's documents did to one product in the van, earliest first. */
export async function readDayMovements(
  db: Db,
  productId: string,
  day: CalendarDate,
): Promise<ProductMovement[]> {
  const { user } = await readAccount(db);
  const hasProduct = sql`exists (select 1 from json_each(${documents.lines}) where value ->> 'productId' = ${productId})`;
  const found = await db
    .select()
    .from(documents)
    .where(
      and(
        eq(documents.issueDate, day),
        eq(documents.warehouseId, user.warehouseId),
        ne(documents.state, 'rejected'),
        hasProduct,
      ),
    )
    .orderBy(documents.createdAt);

  return found.flatMap((document) =>
    movementsOf(document, user.id)
      .filter(({ figure, itemId }) => figure === 'stock' && itemId === productId)
      .map(({ change, isCount }) => ({ document, change, isCount })),
  );
}
