import { openItems } from './openItems';
import { customers, packagings, rebateRules } from './plainSets';
import { products } from './products';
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
