import { pushedCustomers } from '../customers/sets';
import { pushedPackagings } from '../packagings/sets';
import { pushedPlans } from '../plans/sets';
import { pushedProducts } from '../products/sets';
import { pushedPromotions } from '../promotions/sets';
import { pushedRebateRules } from '../rebates/sets';
import { pushedStock } from '../stock/sets';
import { pushedTasks } from '../tasks/sets';
import { pushedUsers } from '../users/sets';
import { pushedWarehouses } from '../warehouses/sets';
import type { PushedSet } from './batches';

/** In the order of a first load: a set refers only to those before it. */
export const PUSHED_SET_NAMES = [
  'warehouses',
  'users',
  'packagings',
  'customers',
  'products',
  'rebate-rules',
  'promotions',
  'stock',
  'plans',
  'tasks',
] as const;
export type PushedSetName = (typeof PUSHED_SET_NAMES)[number];

export const PUSHED_SETS: Record<PushedSetName, PushedSet> = {
  warehouses: pushedWarehouses,
  users: pushedUsers,
  packagings: pushedPackagings,
  customers: pushedCustomers,
  products: pushedProducts,
  'rebate-rules': pushedRebateRules,
  promotions: pushedPromotions,
  stock: pushedStock,
  plans: pushedPlans,
  tasks: pushedTasks,
};
