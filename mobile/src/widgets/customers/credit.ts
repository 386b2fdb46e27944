import { decimal, toAmount, type Customer } from '@vanround/domain';

/** Where a customer stands against their limit. A negative balance is money that we owe them. */
export function creditOf({ balance, creditLimit }: Pick<Customer, 'balance' | 'creditLimit'>) {
  const left = decimal(creditLimit).minus(balance);

  return {
    owes: decimal(balance).gt(0),
    isInCredit: decimal(balance).lt(0),
    hasLimit: decimal(creditLimit).gt(0),
    isOverLimit: left.lt(0),
    /** What is left of the limit, or by how much it is exceeded. */
    gapToLimit: toAmount(left.abs()),
  };
}
