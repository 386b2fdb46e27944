import { decimal, DOCUMENT_TYPES, isStanding, toAmount } from '@vanround/domain';

import type { Content } from '../html';
import type { PrintContext } from '../page';
import { passage } from '../parts';
import type { PrintableDocument } from './printable';

function howToPay({ account, format }: PrintContext, document: PrintableDocument): string {
  const { bankAccount } = account.company;
  const credited = decimal(document.creditedBefore ?? '0');
  const owed = format.money(toAmount(decimal(document.totalGross).minus(credited)));

  const sentences = [
    credited.gt(0) && `${format.money(toAmount(credited))} has been credited for returned goods.`,
    `Pay ${owed} by ${format.fullDate(document.dueDate ?? document.issueDate)}, quoting ${document.number}.`,
    bankAccount && `Bank account: ${bankAccount}`,
  ];
  return sentences.filter(Boolean).join('\n');
}

/** Says nothing on an order, a draft or a rejected document, where no money has moved or is owed. */
export function paymentTerms(context: PrintContext, document: PrintableDocument): Content {
  const { money } = DOCUMENT_TYPES[document.type];
  const isCash = document.paymentMethod === 'cash';

  if (money === 'none' || !isStanding(document)) return null;
  if (money === 'refund') {
    return passage('Refund', isCash ? 'Paid back in cash.' : 'Credited to the buyer’s account.');
  }
  if (isCash) return passage('Paid', 'Paid in full, in cash.');
  return passage('How to pay', howToPay(context, document));
}
