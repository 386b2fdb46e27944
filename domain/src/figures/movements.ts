import { intoPouch } from '../cash';
import type { CashEntry, DocumentLine, OpenItem, RegisteredDocument } from '../contracts';
import { DOCUMENT_TYPES, uncountedQuantity } from '../documents';
import { groupBy } from '../lists';
import { decimal, sum, type Decimal, type Exact } from '../money';

/**
 * Names one running figure.
 *
 * | figure    | ownerId   | itemId    |
 * | --------- | --------- | --------- |
 * | stock     | warehouse | product   |
 * | balance   | customer  |           |
 * | openItem  | customer  | open item |
 * | packaging | customer  | packaging |
 * | cash      | rep       |           |
 */
export interface FigureKey {
  figure: 'stock' | 'balance' | 'openItem' | 'packaging' | 'cash';
  ownerId: string;
  itemId: string;
}

export interface Movement extends FigureKey {
  change: Decimal;
  /** A count sets the figure to `change` instead of adding to it. */
  isCount: boolean;
  /** On the movement with which an unpaid sale becomes an open item. */
  opens?: Pick<OpenItem, 'number' | 'dueDate'>;
}

type MovingDocument = Pick<
  RegisteredDocument,
  | 'id'
  | 'type'
  | 'number'
  | 'customerId'
  | 'warehouseId'
  | 'paymentMethod'
  | 'totalGross'
  | 'issueDate'
  | 'dueDate'
  | 'correctsDocumentId'
  | 'creditedBefore'
> & { lines: readonly Pick<DocumentLine, 'productId' | 'qty' | 'countedQty'>[] };

/** What a document does to the figures, on the phone and on the server: one movement a figure. */
export function movementsOf(document: MovingDocument, userId: string): Movement[] {
  return [...goodsMovements(document), ...moneyMovements(document, userId)];
}

function move(figure: FigureKey['figure'], ownerId: string, itemId: string, by: Exact): Movement {
  return { figure, ownerId, itemId, change: by.toFixed(), isCount: false };
}

function goodsMovements({ type, warehouseId, customerId, lines }: MovingDocument): Movement[] {
  const { stock, lines: kind } = DOCUMENT_TYPES[type];
  if (stock === 'none') return [];

  return [...groupBy(lines, (line) => line.productId)].flatMap(([productId, group]) => {
    const qty = sum(group.map((line) => line.qty));
    if (stock === 'set') return [{ ...move('stock', warehouseId, productId, qty), isCount: true }];

    const sign = stock === 'down' ? -1 : 1;
    const intoVan = sum(group.map(uncountedQuantity)).times(sign);
    const ofVan = move('stock', warehouseId, productId, intoVan);
    if (kind !== 'packaging' || customerId === null) return [ofVan];
    return [ofVan, move('packaging', customerId, productId, qty.times(-sign))];
  });
}

function moneyMovements(document: MovingDocument, userId: string): Movement[] {
  const { id, number, customerId, correctsDocumentId, totalGross } = document;
  const { money } = DOCUMENT_TYPES[document.type];
  if (money === 'none') return [];

  const amount = money === 'charge' ? decimal(totalGross) : decimal(totalGross).neg();
  if (document.paymentMethod === 'cash' || customerId === null) {
    return [move('cash', userId, '', amount)];
  }

  const balance = move('balance', customerId, '', amount);
  if (money === 'charge') {
    const opens = { number, dueDate: document.dueDate ?? document.issueDate };
    const owed = amount.minus(document.creditedBefore ?? '0');
    return [balance, { ...move('openItem', customerId, id, owed), opens }];
  }
  if (correctsDocumentId === null) return [balance];
  return [balance, move('openItem', customerId, correctsDocumentId, amount)];
}

/** What a receipt or a payout does to the figures. */
export function cashMovementsOf(
  entry: Pick<CashEntry, 'direction' | 'amount' | 'customerId' | 'settlements'>,
  userId: string,
): Movement[] {
  const { customerId, settlements } = entry;
  const received = intoPouch(entry);
  const ofCash = move('cash', userId, '', received);
  if (customerId === null) return [ofCash];

  return [
    ofCash,
    move('balance', customerId, '', received.neg()),
    ...settlements.map(({ documentId, amount }) =>
      move('openItem', customerId, documentId, decimal(amount).neg()),
    ),
  ];
}

/** A figure after some of its movements, which are given oldest first. */
export function applyMovements(
  figure: Decimal,
  movements: readonly Pick<Movement, 'change' | 'isCount'>[],
): Exact {
  let value = decimal(figure);
  for (const { change, isCount } of movements) {
    value = isCount ? decimal(change) : value.plus(change);
  }
  return value;
}
