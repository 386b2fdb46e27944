import { decimal, toAmount, type Decimal } from '@vanround/domain';
import { and, eq, not, sql } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import { countWhere } from '@/db/countWhere';
import type { Db } from '@/db/database';
import { containsWords } from '@/db/search';

import { readAccount } from '../account/reads';
import { readMovedProductIds } from '../figures/movements';
import { isOfKind, type ProductKind } from '../products/reads';
import { products } from '../products/tables';
import { readVanStock } from './reads';
import { stockLevels } from './tables';

export interface VanItem {
  productId: string;
  name: string;
  sku: string;
  unit: string;
  weighted: boolean;
  isPackaging: boolean;
  /** The list price, or for packaging the deposit. */
  unitNet: Decimal;
  qty: Decimal;
  value: Decimal;
}

/** The van's quantities with this phone's movements applied, as a table to select from. */
async function currentLevels(tx: Db) {
  const { warehouseId } = (await readAccount(tx)).user;
  const movedIds = await readMovedProductIds(tx, warehouseId);
  const moved = JSON.stringify([...(await readVanStock(tx, movedIds))]);

  const levels = tx
    .select({ productId: stockLevels.productId, qty: stockLevels.qty })
    .from(stockLevels)
    .where(
      and(eq(stockLevels.warehouseId, warehouseId), not(isOneOf(stockLevels.productId, movedIds))),
    )
    .unionAll(
      tx
        .select({ productId: sql<string>`value ->> 0`, qty: sql<Decimal>`value ->> 1` })
        .from(sql`json_each(${moved})`),
    )
    .as('levels');

  // Thousandths of a unit times ten-thousandths of a price: whole numbers, and so exact.
  const cents = sql`round(round(${levels.qty} * 1000) * round(${products.netPrice} * 10000) / 100000)`;
  const isZero = sql`cast(${levels.qty} as real) = 0`;
  return { levels, cents, isZero };
}

function fromCents(cents: number): Decimal {
  return toAmount(decimal(String(cents)).times('0.01'));
}

export interface VanSearch {
  query?: string;
  kind?: ProductKind;
  /** Lists what the van has run out of, instead of what it holds. */
  runOut?: boolean;
  limit?: number;
}

/** In order of name. */
export function readVanItems(
  db: Db,
  { query = '', kind = 'any', runOut = false, limit = Number.MAX_SAFE_INTEGER }: VanSearch = {},
): Promise<VanItem[]> {
  return db.together(async (tx) => {
    const { levels, cents, isZero } = await currentLevels(tx);

    return tx
      .select({
        productId: products.id,
        name: products.name,
        sku: products.sku,
        unit: products.unit,
        weighted: products.weighted,
        isPackaging: products.isPackaging,
        unitNet: products.netPrice,
        qty: levels.qty,
        value: cents.mapWith(fromCents),
      })
      .from(levels)
      .innerJoin(products, eq(products.id, levels.productId))
      .where(
        and(
          runOut ? isZero : not(isZero),
          isOfKind(kind),
          containsWords(products.searchText, query),
        ),
      )
      .orderBy(products.searchText)
      .limit(limit);
  });
}

/** How many goods and packagings in the van match, and how many that it has run out of. */
export function countVanItems(db: Db, query: string) {
  return db.together(async (tx) => {
    const { levels, isZero } = await currentLevels(tx);
    const [counts] = await tx
      .select({
        goods: countWhere(and(not(isZero), isOfKind('goods'))),
        packaging: countWhere(and(not(isZero), isOfKind('packaging'))),
        runOut: countWhere(isZero),
      })
      .from(levels)
      .innerJoin(products, eq(products.id, levels.productId))
      .where(containsWords(products.searchText, query));
    return counts;
  });
}

/** Quantity × net list price of the goods. Packaging's deposits are not in it. */
export function readVanStockValue(db: Db): Promise<Decimal> {
  return db.together(async (tx) => {
    const { levels, cents } = await currentLevels(tx);
    const [total] = await tx
      .select({ cents: sql<number>`total(${cents})` })
      .from(levels)
      .innerJoin(products, eq(products.id, levels.productId))
      .where(isOfKind('goods'));
    return fromCents(total?.cents ?? 0);
  });
}
