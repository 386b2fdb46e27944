import type { DocumentLine, OpenItem, RegisteredDocument } from '../contracts';
import { DOCUMENT_TYPES } from '../documents';
import { groupBy } from '../lists';
import { decimal, sum, type Decimal, type Exact } from '../money';

/**
 * Names one running figure.
 *
 * | figure   | ownerId   | itemId    |
 * | -------- | --------- | --------- |
 * | stock    | warehouse | product   |
 * | balance  | customer  |           |
 * | openItem | customer  | open item |
 * | cash     | rep       |           |
 */
export interface FigureKey {
  figure: 'stock' | 'balance' | 'openItem' | 'cash';
  ownerId: string;
  itemId: string;
}

export interface Movement extends FigureKey {
  change: Decimal;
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
> & { lines: readonly Pick<DocumentLine, 'productId' | 'qty'>[] };

/** What a document does to the figures, on the phone and on the server: one movement a figure. */
export function movementsOf(document: MovingDocument, userId: string): Movement[] {
  return [...stockMovements(document), ...moneyMovements(document, userId)];
}

function move(figure: FigureKey['figure'], ownerId: string, itemId: string, by: Exact): Movement {
  return { figure, ownerId, itemId, change: by.toFixed() };
}

function stockMovements({ type, warehouseId, lines }: MovingDocument): Movement[] {
  const { stock } = DOCUMENT_TYPES[type];
  if (stock === 'none') return [];

  return [...groupBy(lines, (line) => line.productId)].map(([productId, group]) => {
    const qty = sum(group.map((line) => line.qty));
    return move('stock', warehouseId, productId, stock === 'down' ? qty.neg() : qty);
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
    return [balance, { ...move('openItem', customerId, id, amount), opens }];
  }
  if (correctsDocumentId === null) return [balance];
  return [balance, move('openItem', customerId, correctsDocumentId, amount)];
}

/** A figure after some of its movements, which are given oldest first. */
export function applyMovements(
  figure: Decimal,
  movements: readonly Pick<Movement, 'change'>[],
): Exact {
  return sum([figure, ...movements.map((movement) => movement.change)]);
}
