import type { Promotion } from '@vanround/domain';
import { date, jsonb, numeric, pgTable, text } from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/columns';

export const promotions = pgTable(
  'promotions',
  {
    ...syncedColumns(),
    name: text().notNull(),
    requiredItems: jsonb().$type<Promotion['requiredItems']>().notNull(),
    rewardType: text().$type<Promotion['rewardType']>().notNull(),
    /** A percent, a price or a quantity, so it keeps the places that it came with. */
    rewardValue: numeric().notNull(),
    rewardProductId: text(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
  },
  syncedKeys,
);
