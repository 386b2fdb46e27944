import {
  feedPageSchema,
  PUSHED_SET_NAMES,
  type ErpCustomer,
  type ErpPackaging,
  type ErpPlan,
  type ErpProduct,
  type ErpPromotion,
  type ErpRebateRule,
  type ErpSettings,
  type ErpStock,
  type ErpTask,
  type ErpUser,
  type FeedItem,
  type PushedSetName,
  type Warehouse,
} from '@vanround/domain';

import { callerFor } from './http';

/** What an ERP sends for each set. */
export interface ErpItems {
  warehouses: Warehouse;
  users: ErpUser;
  packagings: ErpPackaging;
  customers: ErpCustomer;
  products: ErpProduct;
  'rebate-rules': ErpRebateRule;
  promotions: ErpPromotion;
  stock: ErpStock;
  plans: ErpPlan;
  tasks: ErpTask;
}
export type ErpData = { [Set in PushedSetName]?: ErpItems[Set][] };

export type Office = ReturnType<typeof connectOffice>;

/** A company's back office. Like a real ERP, it knows only the public API and its key. */
export function connectOffice(apiUrl: string, erpKey: string) {
  const call = callerFor(apiUrl, erpKey);

  async function push<Set extends PushedSetName>(
    set: Set,
    items: ErpItems[Set][],
    figures?: { includesThrough: number },
  ) {
    await call('POST', `/erp/${set}`, { items, ...figures });
  }

  async function pushAll(data: ErpData) {
    for (const set of PUSHED_SET_NAMES) {
      const items = data[set];
      if (items) await push(set, items);
    }
  }

  async function readFeed(after = 0): Promise<FeedItem[]> {
    const page = feedPageSchema.parse(await call('GET', `/erp/feed?after=${after}`));
    return page.hasMore ? [...page.items, ...(await readFeed(page.next))] : page.items;
  }

  return {
    push,
    pushAll,
    remove: (set: PushedSetName, ids: string[]) => call('POST', `/erp/${set}`, { deleted: ids }),
    updateSettings: (settings: ErpSettings) => call('PATCH', '/erp/settings', settings),
    readFeed,
    accept: (feedId: number) => call('POST', `/erp/feed/${feedId}/accept`),
    reject: (feedId: number, reason: string) =>
      call('POST', `/erp/feed/${feedId}/reject`, { reason }),
  };
}
