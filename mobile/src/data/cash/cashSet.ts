import { cashEntrySchema } from '@vanround/domain';

import { isOneOf, upsertRows } from '@/db/bulk';

import { defineDataSet } from '../pulling/dataSet';
import { cashEntries } from './tables';

export const cashSet = defineDataSet({
  name: 'cash',
  itemSchema: cashEntrySchema,
  save: (tx, items) => upsertRows(tx, cashEntries, items),
  remove: (tx, ids) => tx.delete(cashEntries).where(isOneOf(cashEntries.id, ids)),
});
