import {
  decimal,
  erpCustomerSchema,
  plusDays,
  searchTextOf,
  toAmount,
  type CalendarDate,
  type ErpCustomer,
  type OpenItem,
  type SentDocument,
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

/** Only these customers bought on account in the made-up past. The others paid cash. */
export function buysOnAccount({ balance = '0' }: ErpCustomer): boolean {
  return decimal(balance).gt(LARGE_BALANCE);
}

export function customersWithDebts(today: CalendarDate, documents: SentDocument[]): ErpCustomer[] {
  return CUSTOMERS.map((customer) => ({
    ...customer,
    openItems: openItemsOf(customer, today, documents),
  }));
}

/** A balance is made up of the latest sale on account and an older invoice of the office's. */
function openItemsOf(
  customer: ErpCustomer,
  today: CalendarDate,
  documents: SentDocument[],
): OpenItem[] {
  const sales = documents.flatMap(({ id, number, customerId, totalGross, dueDate }) =>
    customerId === customer.id && dueDate ? { id, number, amount: totalGross, dueDate } : [],
  );
  const latestSale = sales.slice(-1);
  const rest = decimal(customer.balance ?? '0').minus(latestSale[0]?.amount ?? '0');
  if (rest.lte(0)) return latestSale;

  const number = `SI-2${customer.id.slice(1)}`;
  const dueDate = plusDays(today, [CUSTOMER_ON_HOLD, LATE_PAYER].includes(customer.id) ? -19 : 4);
  return [{ id: number, number, amount: toAmount(rest), dueDate }, ...latestSale];
}
