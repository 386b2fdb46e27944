import { distinct, DOCUMENT_TYPES, type RegisteredDocument } from '@vanround/domain';

type Rejected = Pick<RegisteredDocument, 'type' | 'paymentMethod'>;

function figuresMovedBy({ type, paymentMethod }: Rejected): string[] {
  const { stock, money, lines } = DOCUMENT_TYPES[type];
  const figures = stock === 'none' ? [] : ['van stock'];
  if (money !== 'none') figures.push(paymentMethod === 'cash' ? 'cash on hand' : 'what is owed');
  if (lines === 'packaging') figures.push('packaging held');
  return figures;
}

/** "No longer counted in van stock or cash on hand." */
export function whatNoLongerCounts(documents: readonly Rejected[]): string {
  const figures = distinct(documents.flatMap(figuresMovedBy));
  if (figures.length === 0) return 'What was ordered won’t be delivered.';
  return `No longer counted in ${figures.join(' or ')}.`;
}
