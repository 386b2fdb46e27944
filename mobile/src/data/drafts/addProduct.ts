import {
  decimal,
  DOCUMENT_LIMITS,
  isCount,
  quantityLeft,
  smallerOf,
  toQuantity,
  type Decimal,
  type DocumentLine,
  type LineOrigin,
} from '@vanround/domain';
import { and, eq } from 'drizzle-orm';

import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { checkQuantity, fitsOrigin } from './quantities';
import { lineAtEarlierPrice, lineAtTodaysPrice, type LineChoice } from './lineChoices';
import { readQuotesFor } from './quotes';
import { refuse } from './refuse';
import { readHeader, readSource } from './stored';
import { draftLines, type DraftHeader } from './tables';
import type { LineRefusal } from './types';

interface Addition {
  draftId: string;
  productId: string;
  /** One, if it is left out. */
  qty?: Decimal;
}

type AddedLine = Pick<DocumentLine, 'id' | 'name' | 'qty' | 'unit' | 'weighted'>;

/** A line that the product could go on, still without a quantity. */
interface Place {
  blank: LineChoice;
  origin?: LineOrigin;
}

/** On the return of a sale, each of the sale's lines of that product. Otherwise one, at today's price. */
async function readPlaces(
  tx: Db,
  header: DraftHeader,
  productId: string,
  now: Date,
): Promise<Place[]> {
  if (header.correctsDocumentId) {
    const sale = await readSource(tx, header);
    return [...(sale?.origins.values() ?? [])]
      .filter((origin) => origin.line.productId === productId)
      .map((origin) => ({ origin, blank: lineAtEarlierPrice(origin.line, '0') }));
  }
  const quote = (await readQuotesFor(tx, header, [productId], now)).get(productId);
  return quote ? [{ blank: lineAtTodaysPrice(quote, '0') }] : [];
}

/** Where less than one of a weighed product is left to return, "one more" takes that rest. */
function raised(qty: Decimal, added: Decimal | undefined, origin?: LineOrigin): Decimal {
  const wanted = decimal(qty).plus(added ?? '1');
  const left = origin && decimal(quantityLeft(origin));
  return toQuantity(added === undefined && left?.gt(qty) ? smallerOf(wanted, left) : wanted);
}

/** Adds a line for the product, or raises the quantity of the one that it has. */
export function addProduct(
  store: Store,
  { draftId, productId, qty: added }: Addition,
): Promise<{ ok: true; line: AddedLine } | LineRefusal> {
  return store.write(async (tx) => {
    const header = await readHeader(tx, draftId);
    const isOnDraft = eq(draftLines.draftId, draftId);
    const present = await tx
      .select()
      .from(draftLines)
      .where(and(isOnDraft, eq(draftLines.productId, productId)));

    const places = await readPlaces(tx, header, productId, store.clock.now());
    const options = places.map(({ blank, origin }) => {
      const existing = present.find((line) => line.originLineId === blank.originLineId);
      const qty = raised(existing?.qty ?? '0', added, origin);
      return { blank, origin, existing, qty };
    });
    const option =
      options.find(({ qty, origin }) => origin && fitsOrigin(qty, origin)) ?? options[0];
    if (!option) {
      return header.correctsDocumentId
        ? refuse('notOnSale', 'This product was not on the sale')
        : refuse('unknownProduct', 'The office has withdrawn this product');
    }

    const { blank, origin, existing, qty } = option;
    const { name, unit, weighted } = blank.seenQuote.terms;
    const countState = isCount(header) ? 'counted' : null;
    const refusal = checkQuantity(qty, { ...blank, countState }, origin);
    if (refusal) return refusal;

    const id = existing?.id ?? store.newId();
    if (existing) {
      await tx.update(draftLines).set({ qty, countState }).where(eq(draftLines.id, id));
    } else if ((await tx.$count(draftLines, isOnDraft)) < DOCUMENT_LIMITS.lines) {
      await tx.insert(draftLines).values({ ...blank, id, draftId, qty, countState });
    } else {
      return refuse('tooManyLines', 'A document holds up to 1,000 lines');
    }
    return { ok: true, line: { id, name, qty, unit, weighted } };
  });
}
