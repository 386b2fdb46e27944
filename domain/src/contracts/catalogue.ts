import { z } from 'zod';

import {
  aboveZeroField,
  appliedThroughField,
  dateField,
  figureField,
  idField,
  instantField,
  percentField,
  priceField,
  quantityField,
  requiredTextField,
  textField,
} from './fields';

export const productSchema = z.object({
  id: idField,
  name: requiredTextField(200),
  sku: textField(100),
  barcodes: z.array(requiredTextField(100)).max(50),
  unit: requiredTextField(40),
  vatRate: percentField,
  netPrice: priceField,
  costPrice: priceField,
  weighted: z.boolean(),
  scaleCode: z
    .string()
    .regex(/^\d{1,5}$/, 'Must be up to five digits')
    .nullable()
    .describe("The product's code in a weighted barcode. The SKU when absent"),
  categoryId: idField.nullable(),
  packagingId: idField.nullable(),
});
export type Product = z.infer<typeof productSchema>;

/** Its id stands as `productId` in lines and stock levels, so no product may have the same one. */
export const packagingSchema = z.object({
  id: idField,
  name: requiredTextField(200),
  depositNet: priceField,
});
export type Packaging = z.infer<typeof packagingSchema>;

const withdrawn = z.boolean().describe('The office has deleted it, but some may still be held');
export const pulledProductSchema = productSchema.extend({ withdrawn });
export const pulledPackagingSchema = packagingSchema.extend({ withdrawn });

export const rebateRuleSchema = z.object({
  id: idField,
  rebateGroupId: idField,
  productId: idField.nullable(),
  categoryId: idField.nullable(),
  percent: percentField,
});
export type RebateRule = z.infer<typeof rebateRuleSchema>;

export const promotionSchema = z.object({
  id: idField,
  name: requiredTextField(200),
  requiredItems: z
    .array(z.object({ productId: idField, qty: aboveZeroField(quantityField) }))
    .min(1)
    .max(50)
    .refine(
      (items) => new Set(items.map((item) => item.productId)).size === items.length,
      'A product is listed twice',
    ),
  rewardType: z.enum(['percent', 'fixedPrice', 'freeItem']),
  rewardValue: priceField.describe('The percent off, the net price of a bundle, or its free units'),
  rewardProductId: idField
    .nullable()
    .describe('What is free. The first required product if absent'),
  validFrom: dateField,
  validTo: dateField,
});
export type Promotion = z.infer<typeof promotionSchema>;

export const stockLevelSchema = z.object({
  productId: idField,
  warehouseId: idField,
  qty: figureField,
  refreshedAt: instantField.describe("The server's clock when it was read. The later row wins"),
  appliedThrough: appliedThroughField,
});
export type StockLevel = z.infer<typeof stockLevelSchema>;
