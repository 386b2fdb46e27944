import { openItems } from './openItems';
import { customers, packagings, products, rebateRules } from './plainSets';
import { promotions } from './promotions';
import { stock } from './stock';
import { tasks } from './tasks';

/** Each comes after those that it can refer to. */
export const IMPORT_SETS = {
  customers,
  packagings,
  products,
  'rebate-rules': rebateRules,
  promotions,
  stock,
  'open-items': openItems,
  tasks,
};

export type ImportSetName = keyof typeof IMPORT_SETS;
