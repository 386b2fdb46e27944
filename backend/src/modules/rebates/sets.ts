import { erpRebateRuleSchema, rebateRuleSchema, type ErpRebateRule } from '@vanround/domain';

import { storeBatch, type PushedSet } from '../erp/batches';
import { products } from '../products/tables';
import { everyRep, type PulledSet } from '../sync/pages';
import { rebateRules } from './tables';

export const pulledRebateRules: PulledSet = {
  table: rebateRules,
  itemSchema: rebateRuleSchema,
  isVisibleTo: everyRep,
};

export const pushedRebateRules: PushedSet<ErpRebateRule> = {
  table: rebateRules,
  itemSchema: erpRebateRuleSchema,
  example: { id: 'R-1', rebateGroupId: 'SHOPS', categoryId: 'DRINKS', percent: '5' },
  oneOf: ['productId', 'categoryId'],
  references: [{ field: 'productId', tables: [products], noun: 'product' }],
  store: (company, batch) =>
    company.write((write) => storeBatch(write, rebateRules, batch, 'prices')),
};
