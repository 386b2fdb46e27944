import type { PushedSetName } from '@vanround/domain';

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
