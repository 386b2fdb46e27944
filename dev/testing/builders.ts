import { randomUUID } from 'node:crypto';

import type {
  ErpCustomer,
  ErpPlan,
  ErpProduct,
  ErpPromotion,
  ErpRebateRule,
  ErpStock,
  ErpTask,
  Packaging,
} from '@vanround/domain';

/** A Thursday. Test companies are in Dublin, which is on UTC in January. */
export const TODAY = '2027-01-07';
export const START_OF_WORK = `${TODAY}T09:00:00.000Z`;

export const REP_ID = 'rep-1';
export const VAN_ID = 'van-1';
export const PASSWORD = 'test-password';
export const ADMIN_PIN = '135790';

const uniqueId = (kind: string) => `${kind}-${randomUUID().slice(0, 13)}`;

export function aCustomer(values: Partial<ErpCustomer> = {}): ErpCustomer {
  return { id: uniqueId('customer'), name: 'Corner Larder', ...values };
}

export function aProduct(values: Partial<ErpProduct> = {}): ErpProduct {
  return {
    id: uniqueId('product'),
    name: 'Ground coffee',
    unit: 'pack',
    netPrice: '10.00',
    vatRate: '23',
    ...values,
  };
}

export function aPackaging(values: Partial<Packaging> = {}): Packaging {
  return { id: uniqueId('packaging'), name: 'Crate', depositNet: '4.00', ...values };
}

export function aRebateRule(values: Omit<ErpRebateRule, 'id'>): ErpRebateRule {
  return { id: uniqueId('rebate'), ...values };
}

/** 10% off, and running today only. */
export function aPromotion(
  values: Partial<ErpPromotion> & Pick<ErpPromotion, 'requiredItems'>,
): ErpPromotion {
  return {
    id: uniqueId('promotion'),
    name: 'Bundle offer',
    rewardType: 'percent',
    rewardValue: '10',
    validFrom: TODAY,
    validTo: TODAY,
    ...values,
  };
}

/** The stock of the rep's van, from quantities by product id. */
export function inVan(quantities: Record<string, string>): ErpStock[] {
  return Object.entries(quantities).map(([productId, qty]) => ({
    productId,
    warehouseId: VAN_ID,
    qty,
  }));
}

export function aPlan(values: Partial<ErpPlan> = {}): ErpPlan {
  return { id: uniqueId('plan'), userId: REP_ID, name: 'North round', startDate: TODAY, ...values };
}

export function aTask(values: Partial<ErpTask> = {}): ErpTask {
  return {
    id: uniqueId('task'),
    userId: REP_ID,
    title: 'Take an order',
    dueDate: TODAY,
    ...values,
  };
}

/** Optional steps whose ids are their labels. */
export function steps(...labels: string[]) {
  return labels.map((label) => ({ id: label, label }));
}
