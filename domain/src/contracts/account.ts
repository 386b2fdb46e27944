import { z } from 'zod';

import { priceModeSchema } from './documents';
import {
  appliedThroughField,
  figureField,
  idField,
  instantField,
  percentField,
  requiredTextField,
  textField,
} from './fields';

function isKnownToIntl(locale: string, options?: Intl.DateTimeFormatOptions): boolean {
  try {
    new Intl.DateTimeFormat(locale, options);
    return true;
  } catch {
    return false;
  }
}

export const companySettingsSchema = z.object({
  name: requiredTextField(200),
  address: textField(500),
  taxId: textField(50).nullable(),
  bankAccount: textField(100).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Must be a currency code such as EUR'),
  locale: textField(35).refine((tag) => isKnownToIntl(tag), 'Must be a locale such as en-IE'),
  timeZone: textField(64).refine(
    (timeZone) => isKnownToIntl('en', { timeZone }),
    'Must be a time zone such as Europe/Dublin',
  ),
  defaultPriceMode: priceModeSchema,
  marginType: z.enum(['normal', 'commercial']),
  minMarginPct: percentField.refine((percent) => Number(percent) < 100, 'Must be below 100'),
  notDoneReasons: z.array(requiredTextField(60)).max(20),
});
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const warehouseSchema = z.object({ id: idField, name: requiredTextField(200) });
export type Warehouse = z.infer<typeof warehouseSchema>;

export const userSchema = z.object({
  id: idField,
  companyCode: z.string(),
  username: requiredTextField(100),
  name: requiredTextField(200),
  warehouseId: idField,
  departmentId: idField.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const credentialsSchema = z.object({
  companyCode: requiredTextField(100, 'Enter your company code'),
  username: requiredTextField(100, 'Enter your username'),
  password: textField(200).min(1, 'Enter your password'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const loginReplySchema = z.object({
  token: z.string(),
  user: userSchema,
  warehouseId: idField,
});
export type LoginReply = z.infer<typeof loginReplySchema>;

export const deviceReplySchema = z.object({ seriesCode: z.string() });

export const adminPinField = z.string().regex(/^\d{6,20}$/, 'Use 6 to 20 digits');

/** PBKDF2-SHA256, with the salt and the 32-byte hash in hex. */
export const pinHashSchema = z.object({ salt: z.string(), iterations: z.int(), hash: z.string() });
export type PinHash = z.infer<typeof pinHashSchema>;

export const accountSchema = z.object({
  user: userSchema,
  company: companySettingsSchema,
  warehouses: z.array(warehouseSchema),
  adminPinHash: pinHashSchema.nullable(),
  changedAt: instantField.describe(
    "When the company's data last changed. A set whose cursor is there has no news",
  ),
  cashOnHand: figureField,
  appliedThrough: appliedThroughField,
});
export type Account = z.infer<typeof accountSchema>;
