import { erpPromotionSchema, promotionSchema, type ErpPromotion } from '@vanround/domain';

import { storeBatch, type PushedSet } from '../erp/batches';
import { products } from '../products/tables';
import { everyRep, type PulledSet } from '../sync/pages';
import { promotions } from './tables';

export const pulledPromotions: PulledSet = {
  table: promotions,
  itemSchema: promotionSchema,
  isVisibleTo: everyRep,
};

export const pushedPromotions: PushedSet<ErpPromotion> = {
  table: promotions,
  itemSchema: erpPromotionSchema,
  example: {
    id: 'M-1',
    name: 'Three colas, 10% off',
    requiredItems: [{ productId: 'P-1', qty: '3' }],
    rewardType: 'percent',
    rewardValue: '10',
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
  },
  references: [
    { field: 'rewardProductId', tables: [products], noun: 'product' },
    {
      field: 'requiredItems',
      idsIn: (promotion) =>
        promotion.requiredItems.map((item, index) => ({
          id: item.productId,
          path: [index, 'productId'],
        })),
      tables: [products],
      noun: 'product',
    },
  ],
  store: (company, batch) =>
    company.write((write) => storeBatch(write, promotions, batch, 'promotions')),
};
