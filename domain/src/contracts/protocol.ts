import { z } from 'zod';

import { instantField, textField } from './fields';

export const DEVICE_HEADER = 'vanround-device';
export const SEQUENCE_HEADER = 'vanround-sequence';

export const apiErrorSchema = z.object({ code: z.string(), reason: z.string() });

/** The answer to an outbox item. `id` echoes its uuid, which for a task edit is the change's. */
export const acknowledgementSchema = z.object({ id: z.string() });

export const SYNC_SETS = [
  'customers',
  'products',
  'packagings',
  'prices',
  'promotions',
  'stock',
  'plans',
  'tasks',
  'documents',
  'cash',
] as const;
export type SyncSet = (typeof SYNC_SETS)[number];

export const syncQuerySchema = z.object({
  since: z.union([instantField, z.literal('')]).optional(),
  afterId: textField(250).optional(),
});

const syncCursorSchema = z.object({ since: z.string(), afterId: z.string() });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export function syncPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({
    items: z.array(item),
    deleted: z.array(z.string()),
    next: syncCursorSchema,
    hasMore: z.boolean(),
    total: z.number().describe('How many changes lay past the cursor, this page included'),
  });
}
export type SyncPage<Item> = z.infer<ReturnType<typeof syncPageSchema<z.ZodType<Item>>>>;

export const DATA_CHANGED_EVENT = 'data:changed';
export const dataChangedSchema = z.object({ set: z.enum([...SYNC_SETS, 'account']) });
export type DataChanged = z.infer<typeof dataChangedSchema>;
