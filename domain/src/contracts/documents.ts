import { z } from 'zod';

import { findBookingProblems } from '../documents/bookingProblems';
import { DOCUMENT_TYPE_NAMES } from '../documents/documentTypes';
import {
  amountField,
  dateField,
  hasUniqueIds,
  idField,
  instantField,
  percentField,
  priceField,
  quantityField,
  requiredTextField,
  signedQuantityField,
  textField,
  uuidField,
} from './fields';

export const DOCUMENT_LIMITS = { lines: 1_000, note: 1_000 } as const;

export const priceModeSchema = z.enum(['net', 'gross']);
export type PriceMode = z.infer<typeof priceModeSchema>;

export const buyerSchema = z.object({
  name: requiredTextField(200, "Enter the buyer's name"),
  address: textField(500),
  taxId: textField(50).nullable(),
});
export type Buyer = z.infer<typeof buyerSchema>;

export const oneOffBuyerSchema = buyerSchema.extend({
  address: requiredTextField(500, "Enter the buyer's address"),
});

const approvalSchema = z.object({
  kind: z.enum(['margin', 'creditLimit', 'cashRefund']),
  productId: idField.nullable(),
  amount: z
    .union([priceField, amountField])
    .describe("The unit price that was approved for a margin, and otherwise the document's total"),
  approvedAt: instantField,
});
export type Approval = z.infer<typeof approvalSchema>;

const lineEssentials = z.object({
  id: uuidField,
  productId: idField,
  qty: quantityField,
  unitNet: priceField.describe('The list price, before rebate, discount and promotion'),
  discountPct: percentField,
  promotionId: idField.nullable().default(null),
  lineNet: amountField,
  lineVat: amountField,
  lineGross: amountField,
});

const lineDetails = z.object({
  name: textField(200),
  sku: textField(100),
  unit: textField(40),
  weighted: z.boolean(),
  vatRate: percentField,
  rebatePct: percentField,
  promotionName: textField(200).nullable(),
  isFree: z.boolean().describe("A promotion's free goods"),
  countedQty: quantityField
    .nullish()
    .describe(
      'On the copy of a rejected document, the part that a later count has already put right',
    ),
  countedIn: uuidField.nullish().describe('That count'),
  expectedQty: signedQuantityField.nullable().describe('On a count, what the van should have held'),
  correctsLineId: uuidField.nullable().describe('On a return, the line of the sale'),
});

const documentLineSchema = lineEssentials.extend(lineDetails.shape);
export type DocumentLine = z.infer<typeof documentLineSchema>;

function linesOf<Line extends z.ZodType<{ id: string }>>(line: Line) {
  return z
    .array(line)
    .min(1, 'Add at least one line')
    .max(DOCUMENT_LIMITS.lines, 'A document holds up to 1,000 lines')
    .refine(hasUniqueIds, 'Two lines have the same id');
}

const documentEssentials = z.object({
  id: uuidField,
  number: requiredTextField(100),
  type: z.enum(DOCUMENT_TYPE_NAMES),
  customerId: idField.nullable().default(null),
  priceMode: priceModeSchema,
  paymentMethod: z.enum(['cash', 'transfer', 'credit']),
  fiscalised: z.boolean().default(false),
  createdAt: instantField.describe("When it was registered, by the phone's clock"),
  totalNet: amountField,
  totalVat: amountField,
  totalGross: amountField,
});

const documentDetails = z.object({
  buyer: buyerSchema.nullable().describe('The customer as at registration, or a one-off buyer'),
  warehouseId: idField,
  otherWarehouseId: idField.nullable().describe('Where the goods come from, or go to'),
  note: textField(DOCUMENT_LIMITS.note),
  issueDate: dateField,
  dueDate: dateField.nullable(),
  deliveryDate: dateField.nullable(),
  correctsDocumentId: uuidField.nullable().describe('On a return, the sale'),
  correctsNumber: textField(100).nullable(),
  replacesDocumentId: uuidField.nullable().describe('The rejected document that this is a copy of'),
  creditedBefore: amountField
    .nullish()
    .describe(
      'On such a copy, what returns and payments on the rejected sale have taken off the debt',
    ),
  sourceDocumentIds: z
    .array(uuidField)
    .max(DOCUMENT_LIMITS.lines)
    .nullish()
    .describe(
      'The requirement that a goods receipt loads, or the sales that a packaging note covers',
    ),
  stockUnverified: z.boolean(),
  approvals: z.array(approvalSchema).max(DOCUMENT_LIMITS.lines + 1),
});

/** A registered document, as the phone stores it and pulls it. */
export const documentSchema = documentEssentials.extend({
  ...documentDetails.shape,
  state: z.enum(['registered', 'queued', 'sent', 'rejected']),
  rejectReason: z.string().nullable(),
  lines: linesOf(documentLineSchema),
});
export type RegisteredDocument = z.infer<typeof documentSchema>;
export type PaymentMethod = RegisteredDocument['paymentMethod'];
export type DocumentState = 'draft' | RegisteredDocument['state'];

export const pulledDocumentSchema = documentSchema.extend({
  undone: z.boolean().describe('It was rejected, and the rep has confirmed that it was undone'),
});

/** What `POST /documents` takes. The server fills in the details that are left out. */
export const sentDocumentSchema = documentEssentials
  .extend({
    ...documentDetails.partial().shape,
    lines: linesOf(lineEssentials.extend(lineDetails.partial().shape)),
  })
  .superRefine((document, context) => {
    for (const problem of findBookingProblems(document)) {
      context.addIssue({ code: 'custom', ...problem });
    }
  });
export type SentDocument = z.infer<typeof sentDocumentSchema>;

export const fiscalisationSchema = z.object({ fiscalisedAt: instantField });
