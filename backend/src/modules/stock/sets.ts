import { erpStockSchema, stockLevelSchema, type ErpStock } from '@vanround/domain';

import { invalid } from '../../refusals';
import type { Write } from '../companies/company';
import type { Batch, PushedSet, Stored } from '../erp/batches';
import { pushFigures } from '../figures/baselines';
import { figureIdOf, figures } from '../figures/tables';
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
  example: { productId: 'P-1', warehouseId: 'VAN-1', qty: '48' },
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
): Promise<Stored> {
  if (deleted.length > 0) {
    throw invalid([{ path: ['deleted'], message: 'Stock is not deleted. Push a quantity of "0"' }]);
  }
  const pushed = items.map(toFigure);
  const { added, changed } = await pushFigures(write, pushed, includesThrough);
  return { added: namesOf(pushed, added), changed: namesOf(pushed, changed), deleted: 0 };
}

/** A stock level has no id that an administrator would know. */
function namesOf(pushed: Figure[], figureIds: string[]): string[] {
  const wanted = new Set(figureIds);
  return pushed
    .filter((figure) => wanted.has(figureIdOf(figure)))
    .map((figure) => `${figure.itemId} in ${figure.ownerId}`);
}

function toFigure({ warehouseId, productId, qty }: ErpStock): Figure {
  return { figure: 'stock', ownerId: warehouseId, itemId: productId, value: qty };
}
