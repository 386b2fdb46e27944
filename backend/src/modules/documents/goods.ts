import { termsOf, termsOfPackaging, type LineTerms } from '@vanround/domain';

import type { Scope } from '../companies/company';
import { packagings } from '../packagings/tables';
import { products } from '../products/tables';
import { withIds } from '../sync/rows';

/** What a line can name: a product or a packaging. */
export interface Goods {
  kind: 'product' | 'packaging';
  deleted: boolean;
  /** As on today's list, without any rebate. */
  terms: LineTerms;
}

export async function readGoods(scope: Scope, ids: string[]): Promise<Map<string, Goods>> {
  const { db } = scope;
  const goods = new Map<string, Goods>();

  const productRows = await db
    .select()
    .from(products)
    .where(withIds(scope, products, ids));
  for (const row of productRows) {
    const terms = termsOf({ ...row, sku: row.sku ?? row.id }, []);
    goods.set(row.id, { kind: 'product', deleted: row.deleted, terms });
  }
  if (goods.size === ids.length) return goods;

  const packagingRows = await db
    .select()
    .from(packagings)
    .where(withIds(scope, packagings, ids));
  for (const row of packagingRows) {
    goods.set(row.id, { kind: 'packaging', deleted: row.deleted, terms: termsOfPackaging(row) });
  }
  return goods;
}
