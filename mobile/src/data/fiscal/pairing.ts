import { decimal, distinct, toQuantity, type Decimal } from '@vanround/domain';
import { and, not } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '@/db/database';
import type { VatLetter } from '@/devices/fiscalPrinter';

import { isOfKind } from '../products/reads';
import { products } from '../products/tables';

export const fiscalPairingSchema = z.object({
  address: z.string(),
  /** The printer's letter for each VAT rate. Rates are written without trailing zeros. */
  vatLetters: z.record(z.string(), z.string()),
});
export type FiscalPairing = z.infer<typeof fiscalPairingSchema>;

/** The rates of the goods on sale, highest first. */
export async function readVatRates(db: Db): Promise<Decimal[]> {
  const rows = await db
    .selectDistinct({ rate: products.vatRate })
    .from(products)
    .where(and(isOfKind('goods'), not(products.withdrawn)));
  return distinct(rows.map((row) => toQuantity(row.rate))).sort((a, b) => decimal(b).cmp(a));
}

/** A letter with another rate would put the wrong tax on the fiscal record. */
export function fitsRate({ rate }: VatLetter, wanted: Decimal): boolean {
  return (rate ?? '0') === wanted;
}

/**
 * Each rate's earlier letter if it still fits, or else the first with that rate. Whether 0% means
 * exempt is left to the administrator.
 */
export function lettersByRate(
  programmed: VatLetter[],
  earlier: FiscalPairing['vatLetters'] = {},
): FiscalPairing['vatLetters'] {
  const letters: FiscalPairing['vatLetters'] = {};
  for (const [rate, letter] of Object.entries(earlier)) {
    if (programmed.some((now) => now.letter === letter && fitsRate(now, rate)))
      letters[rate] = letter;
  }
  for (const { letter, rate } of programmed) {
    if (rate !== null) letters[rate] ??= letter;
  }
  return letters;
}
