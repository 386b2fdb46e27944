import {
  decimal,
  DOCUMENT_TYPES,
  fiscalLineOf,
  isStanding,
  toQuantity,
  type DocumentLine,
  type RegisteredDocument,
} from '@vanround/domain';

import type { Db } from '@/db/database';
import type { FiscalPrinter, FiscalReceipt } from '@/devices/fiscalPrinter';
import { messageOf } from '@/utils/messageOf';

import { readAccount } from '../account/reads';
import { readDocument } from '../documents/reads';
import type { Store } from '../store';
import type { FiscalPairing } from './pairing';
import { markNotPrinted, markPrinted, readRequestId, rememberRequest } from './records';

export type FiscalOutcome =
  | { kind: 'fiscalised' }
  | { kind: 'notPaired' }
  /** Safe to retry. */
  | { kind: 'failed'; message: string }
  /** Ask the rep whether it printed, then call `markPrinted` or `markNotPrinted`. */
  | { kind: 'unknown' }
  /**
   * It replaces a rejected receipt that went to the printer. Ask, then pass `evenIfCopy`, or call
   * `markPrinted` if that receipt covers this one.
   */
  | { kind: 'copyOfFiscalised'; number: string; hasSameTotal: boolean };

interface Fiscalising {
  documentId: string;
  pairing: FiscalPairing | null;
  evenIfCopy?: boolean;
}

async function findFiscalisedOriginal(
  db: Db,
  { replacesDocumentId }: RegisteredDocument,
): Promise<RegisteredDocument | null> {
  const original = replacesDocumentId ? await readDocument(db, replacesDocumentId) : null;
  if (!original) return null;
  const mayHavePrinted = original.fiscalised || (await readRequestId(db, original.id)) !== null;
  return mayHavePrinted ? original : findFiscalisedOriginal(db, original);
}

function vatLetterOf({ vatRate }: DocumentLine, { vatLetters }: FiscalPairing): string {
  const rate = toQuantity(vatRate);
  const letter = vatLetters[rate];
  if (letter) return letter;
  throw new Error(`${rate}% VAT has no letter on the fiscal printer. Give it one in Settings.`);
}

function fiscalReceiptOf(
  document: RegisteredDocument,
  cashier: string,
  pairing: FiscalPairing,
): FiscalReceipt {
  return {
    number: document.number,
    cashier,
    buyerTaxId: document.buyer?.taxId ?? null,
    paymentMethod: document.paymentMethod,
    total: document.totalGross,
    lines: document.lines.map((line) => ({
      ...fiscalLineOf(line),
      vatLetter: vatLetterOf(line, pairing),
    })),
  };
}

/** Prints a receipt on the fiscal printer once, however often it is called and whatever fails. */
export async function fiscaliseReceipt(
  store: Store,
  printer: FiscalPrinter,
  { documentId, pairing, evenIfCopy }: Fiscalising,
): Promise<FiscalOutcome> {
  const document = await readDocument(store.db, documentId);
  if (document?.fiscalised) return { kind: 'fiscalised' };
  if (!document || !DOCUMENT_TYPES[document.type].isFiscal || !isStanding(document)) {
    return { kind: 'failed', message: 'Only a registered receipt can be fiscalised' };
  }
  if (!pairing) return { kind: 'notPaired' };

  const earlierRequestId = await readRequestId(store.db, documentId);
  const isDecided = evenIfCopy || earlierRequestId !== null;
  const original = isDecided ? null : await findFiscalisedOriginal(store.db, document);
  if (original) {
    const hasSameTotal = decimal(original.totalGross).eq(document.totalGross);
    return { kind: 'copyOfFiscalised', number: original.number, hasSameTotal };
  }

  try {
    const { user } = await readAccount(store.db);
    const outcome = await printer.fiscalise(fiscalReceiptOf(document, user.name, pairing), {
      address: pairing.address,
      earlierRequestId,
      remember: (id) =>
        id === null ? markNotPrinted(store, documentId) : rememberRequest(store, documentId, id),
    });
    if (outcome === 'unknown') return { kind: 'unknown' };

    await markPrinted(store, documentId);
    return { kind: 'fiscalised' };
  } catch (error) {
    return { kind: 'failed', message: messageOf(error) };
  }
}
