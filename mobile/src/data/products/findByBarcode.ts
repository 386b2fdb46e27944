import { barcodeKey, readBarcode, type Decimal } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { barcodes, products, type StoredProduct } from './tables';

const scannedColumns = {
  id: products.id,
  name: products.name,
  unit: products.unit,
  weighted: products.weighted,
};

export type Scan =
  | { kind: 'found'; product: Pick<StoredProduct, keyof typeof scannedColumns>; qty: Decimal }
  | { kind: 'notFound' }
  | { kind: 'invalid' };

/**
 * A product's own barcode wins, even if it starts like a weighted one. A withdrawn product gives
 * way to one that has taken over its code.
 */
export async function findByBarcode(db: Db, text: string): Promise<Scan> {
  const [exact] = await db
    .select(scannedColumns)
    .from(barcodes)
    .innerJoin(products, eq(products.id, barcodes.productId))
    .where(eq(barcodes.code, barcodeKey(text)))
    .orderBy(products.withdrawn)
    .limit(1);
  if (exact) return { kind: 'found', product: exact, qty: '1' };

  const barcode = readBarcode(text);
  if (barcode.kind === 'invalid') return barcode;
  if (barcode.kind === 'plain') return { kind: 'notFound' };

  const [weighed] = await db
    .select(scannedColumns)
    .from(products)
    .where(eq(products.scaleCode, barcode.productCode))
    .orderBy(products.withdrawn)
    .limit(1);
  return weighed ? { kind: 'found', product: weighed, qty: barcode.qty } : { kind: 'notFound' };
}
