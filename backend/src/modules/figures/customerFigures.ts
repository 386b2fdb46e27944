import {
  decimal,
  groupBy,
  toAmount,
  type Customer,
  type FigureKey,
  type OpenItem,
} from '@vanround/domain';
import { and, eq, ne } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Scope, Write } from '../companies/company';
import { customers } from '../customers/tables';
import { saveRows, withIds } from '../sync/rows';
import { soleViewerOf } from '../sync/viewers';
import { figures } from './tables';
import { ownersOf, type FigureName } from './values';

const CUSTOMER_FIGURES: FigureName[] = ['balance', 'openItem', 'packaging'];

type FigureRow = typeof figures.$inferSelect;
type CustomerFigures = Pick<Customer, 'balance' | 'openItems' | 'packagingBalance'>;

/** The figures that are not zero, by customer. */
export async function readCustomerFigures(
  { db, companyId }: Scope,
  customerIds: string[],
): Promise<Map<string, FigureRow[]>> {
  const rows = await db
    .select()
    .from(figures)
    .where(
      and(
        eq(figures.companyId, companyId),
        isAnyOf(figures.ownerId, customerIds),
        isAnyOf(figures.figure, CUSTOMER_FIGURES),
        ne(figures.value, '0'),
      ),
    )
    .orderBy(figures.id);
  return groupBy(rows, (row) => row.ownerId);
}

/** One customer's figures as they stand on the customer's row. */
export function toCustomerFields(rows: FigureRow[] = []): CustomerFigures {
  const balance = rows.find((row) => row.figure === 'balance')?.value ?? '0';
  const openItems = rows.flatMap(toOpenItem).sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const held = rows.filter((row) => row.figure === 'packaging');
  const packagingBalance = Object.fromEntries(held.map((row) => [row.itemId, Number(row.value)]));
  return { balance: toAmount(balance), openItems, packagingBalance };
}

function toOpenItem({ itemId, opens, value }: FigureRow): OpenItem[] {
  return opens && decimal(value).gt(0) ? [{ id: itemId, ...opens, amount: toAmount(value) }] : [];
}

/** Copies figures that have moved onto their customers' rows, which is where phones pull them. */
export async function restampCustomers(write: Write, moved: FigureKey[]): Promise<void> {
  const ids = ownersOf(moved, CUSTOMER_FIGURES);
  if (ids.length === 0) return;

  const stored = await write.db
    .select()
    .from(customers)
    .where(withIds(write, customers, ids));
  const figuresByCustomer = await readCustomerFigures(write, ids);
  const rows = stored.map(({ id, name }) => ({
    id,
    name,
    ...toCustomerFields(figuresByCustomer.get(id)),
  }));
  await saveRows(write, customers, rows, { restamp: true });
  for (const customer of stored) write.announce('customers', soleViewerOf(customer));
}
