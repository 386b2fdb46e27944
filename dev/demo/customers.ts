import {
  decimal,
  erpCustomerSchema,
  plusDays,
  searchTextOf,
  toAmount,
  type CalendarDate,
  type OpenItem,
  type ErpCustomer,
} from '@vanround/domain';
import { z } from 'zod';

import { readTable } from './readTable';

const rowSchema = erpCustomerSchema.extend({
  routeDay: z.coerce.number(),
  paymentDays: z.coerce.number(),
  crates: z.coerce.number(),
  kegs: z.coerce.number(),
});

// Ireland keeps the 020 91 numbers for fiction, so Call, like Email, reaches no one.
export const CUSTOMERS: ErpCustomer[] = readTable('customers.csv', rowSchema).map(
  ({ crates, kegs, ...row }) => ({
    ...row,
    packagingBalance: { CRATE: crates, KEG: kegs },
    phone: `+353 20 910 ${row.id.slice(1)}`,
    email: `orders@${searchTextOf(row.name).replace(/[^a-z]/g, '')}.example`,
  }),
);

/** The stand-in ERP rejects their orders. */
export const CUSTOMER_ON_HOLD = 'C1023';
export const LATE_PAYER = 'C1012';

const LARGE_BALANCE = '400';

export function customersWithDebts(today: CalendarDate): ErpCustomer[] {
  return CUSTOMERS.map((customer) => ({ ...customer, openItems: openItemsOf(customer, today) }));
}

/** The office's invoices that make up the balance: one, or two for a large balance. */
function openItemsOf({ id, balance = '0' }: ErpCustomer, today: CalendarDate): OpenItem[] {
  const owed = decimal(balance);
  const older = toAmount(owed.gt(LARGE_BALANCE) ? owed.times('0.37') : owed);
  const amounts = [older, toAmount(owed.minus(older))].filter((amount) => decimal(amount).gt(0));
  const firstDue = plusDays(today, [CUSTOMER_ON_HOLD, LATE_PAYER].includes(id) ? -19 : 4);

  return amounts.map((amount, index) => {
    const number = `SI-${2 + index}${id.slice(1)}`;
    return { id: number, number, amount, dueDate: plusDays(firstDue, index * 7) };
  });
}
