import { barcodeKey, readBarcode, type Decimal } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { barcodes, products, type StoredProduct } from './tables';

const scannedColumns = {
  id: products.id,
  name: products.name,
  unit: products.unit,
  weighted: products.weighted,
  withdrawn: products.withdrawn,
};

type ScannedProduct = Pick<StoredProduct, keyof typeof scannedColumns>;

export type Scan =
  | { kind: 'found'; product: ScannedProduct; qty: Decimal }
  /** The office has given the code to more than one product. */
  | { kind: 'ambiguous' }
  | { kind: 'notFound' }
  | { kind: 'invalid' };

/** A withdrawn product gives way to one that has taken over its code. */
function scanOf(matches: ScannedProduct[], qty: Decimal): Scan {
  const listed = matches.filter((match) => !match.withdrawn);
  const [product, another] = listed.length > 0 ? listed : matches;
  if (!product) return { kind: 'notFound' };
  return another ? { kind: 'ambiguous' } : { kind: 'found', product, qty };
}

/** A product's own barcode wins, even if it starts like a weighted one. */
export async function findByBarcode(db: Db, text: string): Promise<Scan> {
  const exact = await db
    .select(scannedColumns)
    .from(barcodes)
    .innerJoin(products, eq(products.id, barcodes.productId))
    .where(eq(barcodes.code, barcodeKey(text)));
  if (exact.length > 0) return scanOf(exact, '1');

  const barcode = readBarcode(text);
  if (barcode.kind === 'invalid') return barcode;
  if (barcode.kind === 'plain') return { kind: 'notFound' };

  const weighed = await db
    .select(scannedColumns)
    .from(products)
    .where(eq(products.scaleCode, barcode.productCode));
  return scanOf(weighed, barcode.qty);
}
