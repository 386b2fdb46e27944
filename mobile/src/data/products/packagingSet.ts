import {
  pulledPackagingSchema,
  searchTextOf,
  termsOfPackaging,
  type Packaging,
} from '@vanround/domain';

import { upsertRows } from '@/db/bulk';

import { defineDataSet } from '../pulling/dataSet';
import { withdraw } from './productSet';
import { products } from './tables';

function toRow(packaging: Packaging & { withdrawn: boolean }) {
  return {
    ...termsOfPackaging(packaging),
    id: packaging.id,
    isPackaging: true,
    withdrawn: packaging.withdrawn,
    netPrice: packaging.depositNet,
    costPrice: '0',
    searchText: searchTextOf(packaging.name),
  };
}

export const packagingSet = defineDataSet({
  name: 'packagings',
  itemSchema: pulledPackagingSchema,
  save: (tx, items) => upsertRows(tx, products, items.map(toRow)),
  remove: withdraw,
});
