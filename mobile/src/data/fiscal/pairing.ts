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

/** The first letter with each rate. Whether 0% means exempt is left to the administrator. */
export function lettersByRate(programmed: VatLetter[]): FiscalPairing['vatLetters'] {
  const letters: FiscalPairing['vatLetters'] = {};
  for (const { letter, rate } of programmed) {
    if (rate !== null) letters[rate] ??= letter;
  }
  return letters;
}
