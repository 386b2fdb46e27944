import type { SyncSet } from '@vanround/domain';

import { cashSet } from '@/data/cash/cashSet';
import { customerSet } from '@/data/customers/customerSet';
import { documentSet } from '@/data/documents/documentSet';
import { planSet } from '@/data/plans/planSet';
import { priceSet } from '@/data/prices/priceSet';
import { packagingSet } from '@/data/products/packagingSet';
import { productSet } from '@/data/products/productSet';
import { promotionSet } from '@/data/promotions/promotionSet';
import type { DataSet } from '@/data/pulling/dataSet';
import { stockSet } from '@/data/stock/stockSet';
import { taskSet } from '@/data/tasks/taskSet';

/** Sets that are pulled together, in this order, and share a row on the Sync screen. */
export interface SetGroup {
  name: SyncSet;
  label: string;
  sets: DataSet[];
}

export const SET_GROUPS: SetGroup[] = [
  { name: 'customers', label: 'Customers', sets: [customerSet] },
  { name: 'products', label: 'Products', sets: [packagingSet, productSet] },
  { name: 'prices', label: 'Prices', sets: [priceSet] },
  { name: 'promotions', label: 'Promotions', sets: [promotionSet] },
  { name: 'stock', label: 'Stock', sets: [stockSet] },
  { name: 'tasks', label: 'Tasks', sets: [planSet, taskSet] },
];

/** The rep's own work, as the office has it now. It brings rejections, and fills a new phone. */
export const SENT_ITEMS: SetGroup = {
  name: 'documents',
  label: 'Sent documents and cash',
  sets: [documentSet, cashSet],
};

export const ALL_GROUPS = [...SET_GROUPS, SENT_ITEMS];
