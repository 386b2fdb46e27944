import { rebateRuleSchema } from '@vanround/domain';

import { isOneOf, upsertRows } from '@/db/bulk';

import { defineDataSet } from '../pulling/dataSet';
import { rebateRules } from './tables';

export const priceSet = defineDataSet({
  name: 'prices',
  itemSchema: rebateRuleSchema,
  save: (tx, items) => upsertRows(tx, rebateRules, items),
  remove: (tx, ids) => tx.delete(rebateRules).where(isOneOf(rebateRules.id, ids)),
});
