import type { Product } from '../contracts';
import { decimal, type Decimal } from '../money';

export type Barcode =
  | { kind: 'weighted'; productCode: string; qty: Decimal }
  | { kind: 'plain'; code: string }
  | { kind: 'invalid' };

// UPC-A, EAN-13 and ITF-14. Eight digits may be UPC-E, whose check digit is worked out otherwise.
const ENDS_IN_CHECK_DIGIT = /^\d{12,14}$/;
const WEIGHTED = /^2\d(\d{5})(\d{5})\d$/;

function hasValidCheckDigit(code: string): boolean {
  let total = 0;
  for (const [fromRight, digit] of [...code].reverse().entries()) {
    total += Number(digit) * (fromRight % 2 === 0 ? 1 : 3);
  }
  return total % 10 === 0;
}

/** Reads a code that no product has as its own barcode: an exact match comes first. */
export function readBarcode(text: string): Barcode {
  const code = text.trim();
  if (code === '') return { kind: 'invalid' };
  if (ENDS_IN_CHECK_DIGIT.test(code) && !hasValidCheckDigit(code)) return { kind: 'invalid' };

  const [, productCode, grams] = WEIGHTED.exec(code) ?? [];
  if (!productCode || !grams) return { kind: 'plain', code };

  const kilograms = decimal(grams).times('0.001');
  if (kilograms.eq(0)) return { kind: 'invalid' };
  return { kind: 'weighted', productCode, qty: kilograms.toFixed(3) };
}

/** How barcodes are stored and compared. Scanners give UPC-A with or without a leading 0. */
export function barcodeKey(text: string): string {
  const code = text.trim();
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}

/** The five digits that stand for a product in a weighted barcode. */
export function scaleCodeOf(
  product: Pick<Product, 'weighted' | 'scaleCode' | 'sku'>,
): string | null {
  const code = product.scaleCode ?? product.sku;
  return product.weighted && /^\d{1,5}$/.test(code) ? code.padStart(5, '0') : null;
}
