import type { Decimal, FiscalLine, PaymentMethod } from '@vanround/domain';

export interface FiscalReceipt {
  number: string;
  cashier: string;
  buyerTaxId: string | null;
  paymentMethod: PaymentMethod;
  total: Decimal;
  lines: (FiscalLine & { vatLetter: string })[];
}

/** A VAT rate as it is programmed in the printer. The letter for exempt goods has no rate. */
export interface VatLetter {
  letter: string;
  rate: Decimal | null;
}

export interface FiscalAttempt {
  address: string;
  /** What an earlier attempt remembered. Ask the printer about it before sending anything. */
  earlierRequestId: string | null;
  /** Wait for this before letting the printer print. Null says that it certainly didn't. */
  remember(requestId: string | null): Promise<void>;
}

/** Both calls throw an error that tells the rep what to check. */
export interface FiscalPrinter {
  /** Checks the address, as an administrator typed it. */
  readVatLetters(address: string): Promise<VatLetter[]>;
  /** The outcome is unknown when the printer can no longer say what became of the request. */
  fiscalise(receipt: FiscalReceipt, attempt: FiscalAttempt): Promise<'printed' | 'unknown'>;
}
