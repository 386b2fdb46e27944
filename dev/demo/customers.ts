import { erpCustomerSchema, searchTextOf, type ErpCustomer } from '@vanround/domain';
import { z } from 'zod';

import { readTable } from './readTable';

const rowSchema = erpCustomerSchema.extend({
  routeDay: z.coerce.number(),
  paymentDays: z.coerce.number(),
});

// Ireland keeps the 020 91 numbers for fiction, so Call, like Email, reaches no one.
export const CUSTOMERS: ErpCustomer[] = readTable('customers.csv', rowSchema).map((row) => ({
  ...row,
  phone: `+353 20 910 ${row.id.slice(1)}`,
  email: `orders@${searchTextOf(row.name).replace(/[^a-z]/g, '')}.example`,
}));
