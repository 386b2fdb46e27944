import { cashEntrySchema } from '@vanround/domain';
import { sql } from 'drizzle-orm';

import { isRecentWorkOf, type PulledSet } from '../sync/pages';
import { cashEntries } from './tables';

export const pulledCash: PulledSet = {
  table: cashEntries,
  itemSchema: cashEntrySchema,
  computedFields: () => ({ state: sql`'sent'` }),
  isVisibleTo: (rep) => isRecentWorkOf(cashEntries, rep),
};
