import { z } from 'zod';

import { findPayerProblem } from '../cash/entries';
import { sum } from '../money';
import {
  aboveZeroField,
  amountField,
  dateField,
  idField,
  instantField,
  textField,
  uuidField,
} from './fields';

const CASH_LIMITS = { payerText: 200, note: 1_000, settlements: 500 } as const;

const settlementSchema = z.object({
  documentId: idField.describe("The open item's id"),
  number: textField(100),
  amount: aboveZeroField(amountField),
});
export type Settlement = z.infer<typeof settlementSchema>;

const entryEssentials = z.object({
  id: uuidField,
  direction: z.enum(['in', 'out']),
  amount: aboveZeroField(amountField),
  customerId: idField.nullable().default(null),
  payerText: textField(CASH_LIMITS.payerText).nullable().default(null),
  settledDocumentIds: z.array(idField).max(CASH_LIMITS.settlements).default([]),
  createdAt: instantField,
});

const entryDetails = z.object({
  number: textField(100).nullable(),
  issueDate: dateField,
  customerName: textField(200).nullable().describe('As it was when the entry was made'),
  note: textField(CASH_LIMITS.note),
  settlements: z.array(settlementSchema).max(CASH_LIMITS.settlements),
});

/** A receipt or a payout, as the phone stores it and pulls it. */
export const cashEntrySchema = entryEssentials.extend({
  ...entryDetails.shape,
  state: z.enum(['registered', 'queued', 'sent']),
});
export type CashEntry = z.infer<typeof cashEntrySchema>;
export type CashDirection = CashEntry['direction'];

/** What `POST /cash` takes. The server fills in the details that are left out. */
export const sentCashEntrySchema = entryEssentials
  .extend(entryDetails.partial().shape)
  .superRefine((entry, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const settled = sum((entry.settlements ?? []).map((settlement) => settlement.amount));

    const payerProblem = findPayerProblem(entry);
    if (payerProblem) refuse('payerText', payerProblem);
    if (settled.gt(entry.amount)) refuse('settlements', 'Must not add up to more than the amount');
    if (settled.gt(0) && entry.direction === 'out')
      refuse('settlements', 'A payout settles nothing');
  });
export type SentCashEntry = z.infer<typeof sentCashEntrySchema>;
