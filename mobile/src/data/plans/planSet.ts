import { planSchema } from '@vanround/domain';

import { defineDataSet } from '@/data/pulling/dataSet';
import { isOneOf, upsertRows } from '@/db/bulk';

import { plans } from './tables';

export const planSet = defineDataSet({
  name: 'plans',
  itemSchema: planSchema,
  save: (tx, items) => upsertRows(tx, plans, items),
  remove: (tx, ids) => tx.delete(plans).where(isOneOf(plans.id, ids)),
});
