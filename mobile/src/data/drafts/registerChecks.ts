import {
  decimal,
  DOCUMENT_TYPES,
  findBuyerProblem,
  findRefundProblem,
  findShortages,
  isCashRefund,
  isCount,
  isStanding,
  MAX_FISCAL_LINES,
  type CalendarDate,
  type Decimal,
  type RegisteredDocument,
} from '@vanround/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { readCashOnHand } from '@/data/account/reads';
import { readDocument } from '@/data/documents/reads';
import { movements } from '@/data/figures/tables';
import type { Db } from '@/db/database';

import { goesOnDocument } from './counting';
import { refuse } from './refuse';
import { findHeader } from './stored';
import { draftLines } from './tables';
import type { Draft, RegisterRefusal } from './types';
import { readOtherWarehouseIds } from './warehouses';

type Verdict = RegisterRefusal | null;

const REFUND_PROBLEMS = {
  saleUnpaid:
    'The sale is not paid yet, so this return lowers the debt. Choose Transfer or Credit.',
  notEnoughCash:
    'The refund is more than your cash on hand. A listed customer can take Transfer or Credit instead.',
};

function checkHeader(draft: Draft, today: CalendarDate): Verdict {
  const buyerProblem = findBuyerProblem(draft);
  if (buyerProblem) return refuse('buyer', buyerProblem);
  if (draft.customerId && !draft.buyer) {
    return refuse('buyer', 'This customer is no longer on your list. Choose another.');
  }
  if (draft.deliveryDate && draft.deliveryDate < today) {
    return refuse('deliveryDate', 'The delivery date has passed. Choose a new one.');
  }
  return null;
}

function checkLines({ type, lines, priceChange }: Draft): Verdict {
  if (lines.length === 0) return refuse('noLines', 'Add at least one line');
  if (DOCUMENT_TYPES[type].isFiscal && lines.length > MAX_FISCAL_LINES) {
    return refuse(
      'tooLongToFiscalise',
      `A fiscal receipt holds up to ${MAX_FISCAL_LINES} lines, free ones included. Put the rest on another.`,
    );
  }

  for (const { name, qty, maxQty, isDiscontinued } of lines) {
    if (isDiscontinued) {
      return refuse('productGone', `The office has withdrawn ${name}. Remove its line.`);
    }
    if (maxQty !== null && decimal(qty).gt(maxQty)) {
      return refuse(
        'tooMuchReturned',
        `${name} has been returned since: ${maxQty} left to return.`,
      );
    }
  }
  return priceChange && refuse('pricesChanged', 'Prices have changed since you began this draft');
}

export function checkCount({ lines }: Draft): Verdict {
  if (!lines.some(goesOnDocument)) return refuse('noLines', 'Count at least one product');

  const [first, ...others] = lines.filter((line) => line.countState === 'countAgain');
  if (!first) return null;
  const products = others.length > 0 ? `${first.name} and ${others.length} more` : first.name;
  return refuse('countAgain', `Count ${products} again: stock has moved since you counted.`);
}

/** What is wrong with the draft itself, whatever the stock and the cash are. */
export function checkDraft(draft: Draft, today: CalendarDate): Verdict {
  return checkLines(draft) ?? checkCount(draft) ?? checkHeader(draft, today);
}

export function needsStockCheck({ type }: Pick<Draft, 'type'>): boolean {
  return DOCUMENT_TYPES[type].stock === 'down';
}

/** A draft that still lacks its buyer or its lines is refused without waiting for the network. */
export async function isWorthRefreshingStock(db: Db, draftId: string): Promise<boolean> {
  const header = await findHeader(db, draftId);
  if (!header || !needsStockCheck(header) || findBuyerProblem(header)) return false;
  return (await db.$count(draftLines, eq(draftLines.draftId, draftId))) > 0;
}

export function checkStock(draft: Draft, stockUnverified: boolean): Verdict {
  if (!needsStockCheck(draft)) return null;

  const stock = new Map(draft.lines.map((line) => [line.productId, line.inVan]));
  const shortages = findShortages(draft.lines, stock);
  if (shortages.length === 0) return null;
  return { ...refuse('shortage', 'There is not enough in the van'), shortages, stockUnverified };
}

/** Retried after a count, a document that failed to send would be taken off what was counted. */
export async function checkFailedItems(db: Db, draft: Draft): Promise<Verdict> {
  const hasFailed = and(eq(movements.figure, 'stock'), isNull(movements.sequence));
  if (!isCount(draft) || (await db.$count(movements, hasFailed)) === 0) return null;
  return refuse(
    'failedItem',
    'A document that moves stock has failed to send. Retry or discard it in Sync first.',
  );
}

export async function checkWarehouse(db: Db, { type, otherWarehouseId }: Draft): Promise<Verdict> {
  const { otherWarehouse, stock } = DOCUMENT_TYPES[type];
  if (otherWarehouse === 'none') return null;

  const ids = await readOtherWarehouseIds(db);
  // A document that moves no goods is a request, which needs a warehouse to answer it.
  const isMissing = otherWarehouseId === null && stock === 'none' && ids.length > 0;
  const isGone = otherWarehouseId !== null && !ids.includes(otherWarehouseId);
  return isMissing || isGone ? refuse('warehouse', 'Choose a warehouse') : null;
}

function amountOwedOn(sale: RegisteredDocument, customer: Draft['customer']): Decimal {
  if (sale.paymentMethod === 'cash') return '0';
  // Once the customer has left the phone, nothing shows that they paid.
  if (!customer) return sale.totalGross;
  return customer.openItems.find((item) => item.id === sale.id)?.amount ?? '0';
}

export async function checkReturn(db: Db, draft: Draft): Promise<Verdict> {
  const saleId = draft.correctsDocumentId;
  const sale = saleId === null ? null : await readDocument(db, saleId);
  if (saleId !== null && !(sale && isStanding(sale))) {
    return refuse(
      'saleRejected',
      'The office rejected the sale, so nothing can be returned from it',
    );
  }
  if (!isCashRefund(draft)) return null;

  const problem = findRefundProblem(draft, {
    cashOnHand: await readCashOnHand(db),
    owedOnSale: sale ? amountOwedOn(sale, draft.customer) : '0',
  });
  return problem && refuse(problem, REFUND_PROBLEMS[problem]);
}

export function checkPin({ missingApprovals: requests }: Draft): Verdict {
  if (requests.length === 0) return null;
  return { ...refuse('pinNeeded', 'This needs the admin PIN'), requests };
}
