import { date, pgTable, text } from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/columns';
import { formerViewersColumn } from '../sync/viewers';

export const plans = pgTable(
  'plans',
  {
    ...syncedColumns(),
    userId: text().notNull(),
    formerViewers: formerViewersColumn(),
    name: text().notNull(),
    note: text().notNull().default(''),
    startDate: date().notNull(),
    /** Null for a plan of one day. */
    endDate: date(),
  },
  syncedKeys,
);
