import {
  groupBy,
  idsOf,
  sum,
  toAmount,
  type ErpCustomer,
  type FigureKey,
  type OpenItem,
} from '@vanround/domain';

import type { Scope } from '../companies/company';
import { readNumbered } from '../documents/reads';
import type { Batch } from '../erp/batches';
import { readPending } from '../figures/baselines';
import { readCustomerFigures } from '../figures/customerFigures';
import { figureIdOf } from '../figures/tables';
import type { Figure, FigureName } from '../figures/values';

/** The figures that a batch of customers gives, or implies by leaving an item off a list. */
export async function figuresIn(
  scope: Scope,
  { items, includesThrough }: Batch<ErpCustomer>,
): Promise<Figure[]> {
  const withOpenItems = items.filter((customer) => customer.openItems);
  const withPackaging = items.filter((customer) => customer.packagingBalance);
  const all = [
    ...items.flatMap(balanceOf),
    ...(await zeroed(scope, 'openItem', idsOf(withOpenItems), includesThrough)),
    ...(await openItemsOf(scope, withOpenItems)),
    ...(await zeroed(scope, 'packaging', idsOf(withPackaging), includesThrough)),
    ...items.flatMap(packagingOf),
  ];
  // A listed item replaces its zero.
  return [...new Map(all.map((figure) => [figureIdOf(figure), figure])).values()];
}

function balanceOf({ id, balance }: ErpCustomer): Figure[] {
  return balance === undefined
    ? []
    : [{ figure: 'balance', ownerId: id, itemId: '', value: balance }];
}

function packagingOf({ id, packagingBalance = {} }: ErpCustomer): Figure[] {
  return Object.entries(packagingBalance).map(([itemId, count]) => ({
    figure: 'packaging',
    ownerId: id,
    itemId,
    value: String(count),
  }));
}

/** A zero for each of these customers' figures that holds something or has movements pending. */
async function zeroed(
  scope: Scope,
  figure: FigureName,
  customerIds: string[],
  includesThrough: number | undefined,
): Promise<Figure[]> {
  if (customerIds.length === 0) return [];
  const held = await readCustomerFigures(scope, customerIds);
  const pending = await readPending(scope, customerIds, includesThrough);
  const keys: FigureKey[] = [...held.values(), pending].flat();
  return keys
    .filter((key) => key.figure === figure)
    .map(({ ownerId, itemId }) => ({ figure, ownerId, itemId, value: '0' }));
}

/** An item with the number of one of our sales is that sale, whatever id the ERP gave it. */
async function openItemsOf(scope: Scope, customers: ErpCustomer[]): Promise<Figure[]> {
  const numbers = customers.flatMap(({ openItems = [] }) => openItems.map((item) => item.number));
  const sales = groupBy(await readNumbered(scope, numbers), (sale) => sale.number);

  return customers.flatMap(({ id: ownerId, openItems = [] }) => {
    function ourIdOf({ id, number }: OpenItem): string {
      const ours = idsOf(sales.get(number)?.filter((sale) => sale.customerId === ownerId) ?? []);
      return ours.includes(id) ? id : (ours[0] ?? id);
    }
    const oldestFirst = openItems.toSorted((a, b) => a.dueDate.localeCompare(b.dueDate));

    // An ERP may list a sale once for each instalment.
    return [...groupBy(oldestFirst, ourIdOf)].map(([itemId, instalments]): Figure => {
      const [{ number, dueDate }] = instalments;
      const value = toAmount(sum(instalments.map((item) => item.amount)));
      return { figure: 'openItem', ownerId, itemId, value, opens: { number, dueDate } };
    });
  });
}
