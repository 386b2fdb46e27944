import { plusDays, type CalendarDate } from '../calendar';
import type { PaymentMethod, RegisteredDocument } from '../contracts';
import { decimal, toAmount, type Decimal } from '../money';
import { DOCUMENT_TYPES } from './documentTypes';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  transfer: 'Transfer',
  credit: 'Credit',
};

type Payment = Pick<RegisteredDocument, 'type' | 'paymentMethod'>;
type Party = Pick<RegisteredDocument, 'customerId' | 'buyer'>;

export interface CreditStanding {
  /** With the sales that have not been sent yet. */
  balance: Decimal;
  creditLimit: Decimal;
}

/** What the rep must settle about the buyer before registering. */
export function findBuyerProblem(document: Payment & Party): string | null {
  const { customer } = DOCUMENT_TYPES[document.type];
  if (customer === 'none' || document.customerId !== null) return null;
  if (customer === 'listed') return 'Choose a customer';
  if (customer === 'listedOrOneOff' && !document.buyer) {
    return 'Choose a customer, or enter a one-off buyer';
  }
  return document.paymentMethod === 'cash' ? null : 'Without a listed customer, payment is in cash';
}

/** Only a sale that is left unpaid falls due. */
export function dueDateOf(
  { type, paymentMethod }: Payment,
  issueDate: CalendarDate,
  paymentDays: number,
): CalendarDate | null {
  const isUnpaid = DOCUMENT_TYPES[type].money === 'charge' && paymentMethod !== 'cash';
  return isUnpaid ? plusDays(issueDate, paymentDays) : null;
}

/** How far a sale or an order that isn't paid in cash would take the customer past their limit. */
export function creditExcess(
  { type, paymentMethod, totalGross }: Payment & { totalGross: Decimal },
  { balance, creditLimit }: CreditStanding,
): Decimal | null {
  if (DOCUMENT_TYPES[type].lines !== 'sold' || paymentMethod === 'cash') return null;
  const excess = decimal(balance).plus(totalGross).minus(creditLimit);
  return excess.gt(0) ? toAmount(excess) : null;
}

export function isCashRefund({ type, paymentMethod }: Payment): boolean {
  return DOCUMENT_TYPES[type].money === 'refund' && paymentMethod === 'cash';
}

/** Why a return can't be paid out in cash. `owedOnSale` is 0 for a return with no original. */
export function findRefundProblem(
  document: Payment & { totalGross: Decimal },
  { cashOnHand, owedOnSale }: { cashOnHand: Decimal; owedOnSale: Decimal },
): 'saleUnpaid' | 'notEnoughCash' | null {
  if (!isCashRefund(document)) return null;
  if (decimal(owedOnSale).gt(0)) return 'saleUnpaid';
  return decimal(document.totalGross).gt(cashOnHand) ? 'notEnoughCash' : null;
}
