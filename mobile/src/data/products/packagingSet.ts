import { packagingSchema, searchTextOf, termsOfPackaging, type Packaging } from '@vanround/domain';

import { isOneOf, upsertRows } from '@/db/bulk';

import { defineDataSet } from '../pulling/dataSet';
import { products } from './tables';

function toRow(packaging: Packaging) {
  return {
    ...termsOfPackaging(packaging),
    id: packaging.id,
    isPackaging: true,
    netPrice: packaging.depositNet,
    costPrice: '0',
    searchText: searchTextOf(packaging.name),
  };
}

export const packagingSet = defineDataSet({
  name: 'packagings',
  itemSchema: packagingSchema,
  save: (tx, items) => upsertRows(tx, products, items.map(toRow)),
  remove: (tx, ids) => tx.delete(products).where(isOneOf(products.id, ids)),
});
