import { z } from 'zod';

import {
  amountField,
  appliedThroughField,
  dateField,
  figureField,
  idField,
  requiredTextField,
  textField,
} from './fields';

const ROUTE_DAY_RANGE = 'Must be 1 (Monday) to 7 (Sunday)';

/** An unpaid invoice: the ERP's by its own id, or one of our sales by its uuid. */
export const openItemSchema = z.object({
  id: idField,
  number: requiredTextField(100),
  dueDate: dateField,
  amount: figureField.describe('What is still owed'),
});
export type OpenItem = z.infer<typeof openItemSchema>;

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
  balance: figureField,
  openItems: z.array(openItemSchema),
  packagingBalance: z.record(idField, z.int()).describe('How many they hold, by packaging id'),
  appliedThrough: appliedThroughField,
  paymentDays: z.int().min(0).max(365),
  rebateGroupId: idField.nullable(),
  userId: idField.nullable(),
  departmentId: idField.nullable(),
});
export type Customer = z.infer<typeof customerSchema>;
