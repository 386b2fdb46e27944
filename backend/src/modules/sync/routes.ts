import { syncPageSchema, syncQuerySchema, type SyncSet } from '@vanround/domain';

import { repOf } from '../../http/access';
import type { Routes } from '../../http/routes';
import { pulledCash } from '../cash/sets';
import { pulledCustomers } from '../customers/sets';
import { pulledDocuments } from '../documents/sets';
import { pulledPackagings } from '../packagings/sets';
import { pulledPlans } from '../plans/sets';
import { pulledProducts } from '../products/sets';
import { pulledPromotions } from '../promotions/sets';
import { pulledRebateRules } from '../rebates/sets';
import { pulledStock } from '../stock/sets';
import { pulledTasks } from '../tasks/sets';
import { readPage, type PulledSet } from './pages';

const PULLED_SETS: Record<SyncSet, PulledSet> = {
  customers: pulledCustomers,
  products: pulledProducts,
  packagings: pulledPackagings,
  prices: pulledRebateRules,
  promotions: pulledPromotions,
  stock: pulledStock,
  plans: pulledPlans,
  tasks: pulledTasks,
  documents: pulledDocuments,
  cash: pulledCash,
};

export const syncRoutes: Routes = async (app) => {
  for (const [name, set] of Object.entries(PULLED_SETS)) {
    app.get(
      `/sync/${name}`,
      {
        schema: {
          summary: `Pull the changes to ${name}`,
          querystring: syncQuerySchema,
          response: { 200: syncPageSchema(set.itemSchema) },
        },
      },
      (request) => readPage(repOf(request), set, request.query),
    );
  }
};
