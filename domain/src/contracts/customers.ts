import { z } from 'zod';

import { amountField, idField, requiredTextField, signedAmountField, textField } from './fields';

const ROUTE_DAY_RANGE = 'Must be 1 (Monday) to 7 (Sunday)';

export const customerSchema = z.object({
  id: idField,
  name: requiredTextField(200),
  taxId: textField(50).nullable(),
  address: textField(500),
  contactName: textField(200).nullable(),
  phone: textField(50).nullable(),
  email: textField(254).nullable(),
  routeDay: z.int(ROUTE_DAY_RANGE).min(1, ROUTE_DAY_RANGE).max(7, ROUTE_DAY_RANGE).nullable(),
  creditLimit: amountField,
  balance: signedAmountField,
  paymentDays: z.int().min(0).max(365),
  rebateGroupId: idField.nullable(),
  userId: idField.nullable(),
  departmentId: idField.nullable(),
});
export type Customer = z.infer<typeof customerSchema>;
