import { promotionSchema } from '@vanround/domain';

import { isOneOf, upsertRows } from '@/db/bulk';

import { defineDataSet } from '../pulling/dataSet';
import { promotions } from './tables';

export const promotionSet = defineDataSet({
  name: 'promotions',
  itemSchema: promotionSchema,
  save: (tx, items) => upsertRows(tx, promotions, items),
  remove: (tx, ids) => tx.delete(promotions).where(isOneOf(promotions.id, ids)),
});
