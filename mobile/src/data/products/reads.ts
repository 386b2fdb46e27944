import { idsOf, termsOf, type Decimal, type LineTerms } from '@vanround/domain';
import { and, inArray, not, or, sql } from 'drizzle-orm';

import { isOneOf } from '@/db/bulk';
import type { Db } from '@/db/database';
import { containsWords } from '@/db/search';

import { readRebateRules } from '../prices/reads';
import { readVanStock } from '../stock/reads';
import { stockLevels } from '../stock/tables';
import { products, type StoredProduct } from './tables';

/** A product on one customer's terms. Without a customer there is no rebate. */
export interface OfferedProduct {
  terms: LineTerms;
  costPrice: Decimal;
  inVan: Decimal;
  isPackaging: boolean;
  /** The returnable packaging that it comes in. */
  packagingId: string | null;
}

export type ProductKind = 'goods' | 'packaging' | 'any';

export function isOfKind(kind: ProductKind) {
  const isPackaging = sql`${products.isPackaging}`;
  return { goods: not(isPackaging), packaging: isPackaging, any: undefined }[kind];
}

const isListed = not(products.withdrawn);

async function offer(
  db: Db,
  found: StoredProduct[],
  customerId: string | null,
): Promise<OfferedProduct[]> {
  if (found.length === 0) return [];

  const rebateRules = customerId === null ? [] : await readRebateRules(db, customerId, found);
  const stock = await readVanStock(db, idsOf(found));
  return found.map((product) => ({
    terms: termsOf(product, rebateRules),
    costPrice: product.costPrice,
    inVan: stock.get(product.id) ?? '0',
    isPackaging: product.isPackaging,
    packagingId: product.packagingId,
  }));
}

/** By product id. A withdrawn product has no entry unless it is asked for. */
export async function readProducts(
  db: Db,
  ids: readonly string[],
  customerId: string | null,
  { withWithdrawn = false } = {},
): Promise<Map<string, OfferedProduct>> {
  const found = await db
    .select()
    .from(products)
    .where(and(isOneOf(products.id, ids), withWithdrawn ? undefined : isListed));
  const offered = await offer(db, found, customerId);
  return new Map(offered.map((product) => [product.terms.productId, product]));
}

interface ProductSearch {
  query: string;
  customerId: string | null;
  kind?: ProductKind;
  /** Also finds the withdrawn products that this van has carried. */
  withWithdrawn?: boolean;
  limit: number;
}

/** The first matches of a name, SKU or barcode, in order of name. */
export async function searchProducts(
  db: Db,
  { query, customerId, kind = 'goods', withWithdrawn, limit }: ProductSearch,
): Promise<OfferedProduct[]> {
  const carried = db.select({ id: stockLevels.productId }).from(stockLevels);
  const isOffered = withWithdrawn ? or(isListed, inArray(products.id, carried)) : isListed;
  const found = await db
    .select()
    .from(products)
    .where(and(containsWords(products.searchText, query), isOfKind(kind), isOffered))
    .orderBy(products.searchText)
    .limit(limit);
  return offer(db, found, customerId);
}
