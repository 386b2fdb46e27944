import { z } from 'zod';

import { adminPinField, companySettingsSchema, userSchema } from './account';
import { packagingSchema, productSchema, promotionSchema, rebateRuleSchema } from './catalogue';
import { customerSchema, openItemSchema } from './customers';
import {
  amountField,
  hasUniqueIds,
  idField,
  requiredTextField,
  signedAmountField,
  signedQuantityField,
  textField,
} from './fields';
import { checklistOf, planSchema, stepSchema, taskSchema } from './tasks';

/** In the order of a first load: a set refers only to those before it. */
export const PUSHED_SET_NAMES = [
  'warehouses',
  'users',
  'packagings',
  'customers',
  'products',
  'rebate-rules',
  'promotions',
  'stock',
  'plans',
  'tasks',
] as const;
export type PushedSetName = (typeof PUSHED_SET_NAMES)[number];

// In every item below, a field that is left out keeps its stored value, or its default on a new row.

export const MAX_BATCH_ITEMS = 100_000;

export function erpBatchSchema<Item extends z.ZodType>(item: Item) {
  return z.object({
    items: z.array(item).max(MAX_BATCH_ITEMS).default([]),
    deleted: z.array(idField).max(MAX_BATCH_ITEMS).default([]),
    includesThrough: z
      .int()
      .min(0)
      .optional()
      .describe('The last feed id that the figures include. Without it: the items accepted so far'),
  });
}

export const erpSettingsSchema = companySettingsSchema
  .extend({ adminPin: adminPinField })
  .partial();
export type ErpSettings = z.input<typeof erpSettingsSchema>;

const passwordField = textField(200).min(8, 'Use at least 8 characters');

export const erpUserSchema = userSchema
  .omit({ companyCode: true })
  .partial({ name: true, departmentId: true })
  .extend({
    password: passwordField.optional().describe('Needed for a new user'),
    cashOnHand: amountField.optional(),
  });
export type ErpUser = z.input<typeof erpUserSchema>;

export const erpCustomerSchema = customerSchema
  .omit({ appliedThrough: true })
  .extend({
    balance: signedAmountField,
    packagingBalance: z
      .record(idField, z.int().min(-1e9).max(1e9))
      .describe('By packaging id. Of a kind that is not listed, the customer holds none'),
    openItems: z
      .array(openItemSchema.extend({ amount: amountField }))
      .max(5_000)
      .refine(hasUniqueIds, 'Two open items have the same id')
      .describe('All that the customer still owes. An item that is not listed has been paid'),
  })
  .partial()
  .required({ id: true, name: true });
export type ErpCustomer = z.input<typeof erpCustomerSchema>;

export const erpProductSchema = productSchema
  .partial()
  .required({ id: true, name: true, netPrice: true, vatRate: true });
export type ErpProduct = z.input<typeof erpProductSchema>;

export const erpPackagingSchema = packagingSchema.partial({ depositNet: true });
export type ErpPackaging = z.input<typeof erpPackagingSchema>;

export const erpRebateRuleSchema = rebateRuleSchema
  .extend({
    productId: idField.nullable().default(null),
    categoryId: idField.nullable().default(null),
  })
  .refine((rule) => (rule.productId === null) !== (rule.categoryId === null), {
    path: ['productId'],
    error: 'Give either productId or categoryId',
  });
export type ErpRebateRule = z.input<typeof erpRebateRuleSchema>;

export const erpPromotionSchema = promotionSchema
  .partial({ rewardProductId: true })
  .refine(({ rewardType, rewardValue }) => rewardType !== 'percent' || Number(rewardValue) <= 100, {
    path: ['rewardValue'],
    error: 'Must be a percent from 0 to 100',
  });
export type ErpPromotion = z.input<typeof erpPromotionSchema>;

export const erpStockSchema = z.object({
  productId: idField,
  warehouseId: idField,
  qty: signedQuantityField,
});
export type ErpStock = z.input<typeof erpStockSchema>;

export const erpPlanSchema = planSchema
  .partial({ note: true, endDate: true })
  .refine((plan) => plan.endDate === undefined || plan.endDate >= plan.startDate, {
    path: ['endDate'],
    error: 'Must not be before startDate',
  });
export type ErpPlan = z.input<typeof erpPlanSchema>;

const erpStepSchema = stepSchema
  .pick({ id: true, label: true, required: true })
  .partial({ id: true })
  .describe('A step without an id is known by its label');

export const erpTaskSchema = taskSchema
  .pick({
    id: true,
    userId: true,
    title: true,
    dueDate: true,
    customerId: true,
    planId: true,
    position: true,
    instructions: true,
  })
  .partial({ customerId: true, planId: true, position: true, instructions: true })
  .extend({
    checklist: checklistOf(erpStepSchema)
      .refine(
        (steps) => new Set(steps.map((step) => step.id ?? step.label)).size === steps.length,
        'Two steps have the same id, or the same label and no id',
      )
      .optional(),
  });
export type ErpTask = z.input<typeof erpTaskSchema>;

export const feedItemSchema = z.object({
  id: z.int(),
  kind: z.enum(['document', 'cash', 'task', 'fiscalisation']),
  entityId: z.string(),
  userId: z.string(),
  receivedAt: z.string(),
  status: z.enum(['waiting', 'accepted', 'rejected']),
  flags: z.array(z.string()).describe('What the office should look at before booking the item'),
  body: z.record(z.string(), z.unknown()),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

export const rejectionSchema = z.object({ reason: requiredTextField(500) });

export const feedPageSchema = z.object({
  items: z.array(feedItemSchema),
  next: z.int(),
  hasMore: z.boolean(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
