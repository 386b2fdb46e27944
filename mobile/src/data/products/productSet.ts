import {
  barcodeKey,
  idsOf,
  pulledProductSchema,
  scaleCodeOf,
  searchTextOf,
  type Product,
} from '@vanround/domain';

import { isOneOf, upsertRows } from '@/db/bulk';
import type { Db } from '@/db/database';

import { defineDataSet } from '../pulling/dataSet';
import { barcodes, products } from './tables';

type PulledProduct = Product & { withdrawn: boolean };

function toRow(product: PulledProduct) {
  return {
    ...product,
    scaleCode: scaleCodeOf(product),
    searchText: searchTextOf(product.name, product.sku, ...product.barcodes.map(barcodeKey)),
  };
}

function toBarcodeRows(product: Product) {
  return product.barcodes.map((code) => ({ productId: product.id, code: barcodeKey(code) }));
}

async function save(tx: Db, items: PulledProduct[]): Promise<void> {
  await upsertRows(tx, products, items.map(toRow));
  await tx.delete(barcodes).where(isOneOf(barcodes.productId, idsOf(items)));
  await upsertRows(tx, barcodes, items.flatMap(toBarcodeRows));
}

export async function withdraw(tx: Db, ids: string[]): Promise<void> {
  await tx.update(products).set({ withdrawn: true }).where(isOneOf(products.id, ids));
}

export const productSet = defineDataSet({
  name: 'products',
  itemSchema: pulledProductSchema,
  save,
  remove: withdraw,
});
