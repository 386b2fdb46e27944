import { erpStockSchema, stockLevelSchema, type ErpStock } from '@vanround/domain';

import { invalid } from '../../refusals';
import type { Write } from '../companies/company';
import type { Batch, PushCounts, PushedSet } from '../erp/batches';
import { pushFigures } from '../figures/baselines';
import { figures } from '../figures/tables';
import type { Figure } from '../figures/values';
import { packagings } from '../packagings/tables';
import { products } from '../products/tables';
import type { PulledSet } from '../sync/pages';
import { warehouses } from '../warehouses/tables';
import { isStockOf, stockLevelFields } from './service';

export const pulledStock: PulledSet = {
  table: figures,
  itemSchema: stockLevelSchema,
  computedFields: stockLevelFields,
  isVisibleTo: isStockOf,
};

export const pushedStock: PushedSet<ErpStock> = {
  itemSchema: erpStockSchema,
  keyFields: ['productId', 'warehouseId'],
  references: [
    { field: 'productId', tables: [products, packagings], noun: 'product or packaging' },
    { field: 'warehouseId', tables: [warehouses], noun: 'warehouse' },
  ],
  store: (company, batch) => company.write((write) => storeStock(write, batch)),
};

async function storeStock(
  write: Write,
  { items, deleted, includesThrough }: Batch<ErpStock>,
): Promise<PushCounts> {
  if (deleted.length > 0) {
    throw invalid([{ path: ['deleted'], message: 'Stock is not deleted. Push a quantity of "0"' }]);
  }
  const { added, changed } = await pushFigures(write, items.map(toFigure), includesThrough);
  return { added, changed, unchanged: items.length - added - changed, deleted: 0 };
}

function toFigure({ warehouseId, productId, qty }: ErpStock): Figure {
  return { figure: 'stock', ownerId: warehouseId, itemId: productId, value: qty };
}
