import { groupBy, promotionSchema } from '@vanround/domain';

import { readPercent } from '../reading/numbers';
import { BadCell } from '../reading/problems';
import { agreedValues, itemFromRows, type ImportSet, type Row } from './importSet';

const SHARED_FIELDS = [
  'id',
  'name',
  'rewardType',
  'rewardValue',
  'rewardProductId',
  'validFrom',
  'validTo',
];

/** "Fixed price" and "free_item" name types too. */
function withRewardType(row: Row): Row {
  const typed = String(row.values.rewardType)
    .replace(/[\s_-]/g, '')
    .toLowerCase();
  const rewardType = promotionSchema.shape.rewardType.options.find(
    (type) => type.toLowerCase() === typed,
  );
  return rewardType ? { ...row, values: { ...row.values, rewardType } } : row;
}

function promotionFrom(rows: [Row, ...Row[]]) {
  const { values, problems } = agreedValues(rows, SHARED_FIELDS);
  if (values.rewardType === 'percent' && typeof values.rewardValue === 'string') {
    const percent = readPercent(values.rewardValue, { decimalMark: '.' });
    if (percent instanceof BadCell) {
      problems.push({ row: rows[0].row, field: 'rewardValue', message: percent.message });
    } else {
      values.rewardValue = percent;
    }
  }

  if (values.rewardValue && !('rewardType' in rows[0].values)) {
    const message = 'Could be a percent, a price or a quantity. Add a rewardType column';
    problems.push({ row: rows[0].row, field: 'rewardValue', message });
  }

  const requiredItems = rows.map(({ values: { productId, qty } }) => ({ productId, qty }));
  const listsProducts = 'productId' in rows[0].values || 'qty' in rows[0].values;

  const promotion = listsProducts ? { ...values, requiredItems } : values;
  return {
    item: itemFromRows(rows, promotion, { keyField: 'id', listField: 'requiredItems' }),
    problems,
  };
}

/** A row for each product that a promotion requires. */
export const promotions: ImportSet = {
  fields: {
    id: { kind: 'id', required: true },
    name: { kind: 'text' },
    productId: { kind: 'id' },
    qty: { kind: 'number' },
    rewardType: { kind: 'text' },
    rewardValue: { kind: 'numberOrPercent' },
    rewardProductId: { kind: 'id' },
    validFrom: { kind: 'date' },
    validTo: { kind: 'date' },
  },
  assemble(rows) {
    const byPromotion = groupBy(rows.map(withRewardType), (row) => row.values.id);
    const made = [...byPromotion.values()].map(promotionFrom);
    return {
      batches: [{ set: 'promotions', label: 'Promotions', items: made.map(({ item }) => item) }],
      problems: made.flatMap(({ problems }) => problems),
    };
  },
};
