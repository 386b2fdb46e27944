import { applyMovements, bareTaxId, groupBy, idsOf, toAmount } from '@vanround/domain';
import { and, eq, or } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contains, containsWords } from '@/db/search';

import { readMovements } from '../figures/movements';
import { openItemsAfter } from './openItems';
import { customers } from './tables';

export type StoredCustomer = typeof customers.$inferSelect;

const listedColumns = {
  id: customers.id,
  name: customers.name,
  address: customers.address,
  balance: customers.balance,
  creditLimit: customers.creditLimit,
};

export type ListedCustomer = Pick<StoredCustomer, keyof typeof listedColumns>;

interface CustomerSearch {
  query?: string;
  routeDay?: number | null;
  limit: number;
}

function hasNameOrTaxId(query: string) {
  const hasName = containsWords(customers.searchText, query);
  const couldBeTaxId = /^[\w\s./–-]+$/.test(query) && /\d/.test(query);
  return couldBeTaxId ? or(hasName, contains(customers.searchTaxId, bareTaxId(query))) : hasName;
}

/** The first matches by name, and how many there are in all. */
export function searchCustomers(
  db: Db,
  { query = '', routeDay, limit }: CustomerSearch,
): Promise<{ matches: ListedCustomer[]; total: number }> {
  const isMatch = and(
    hasNameOrTaxId(query),
    routeDay ? eq(customers.routeDay, routeDay) : undefined,
  );
  return db.together(async (tx) => {
    const found = await tx
      .select(listedColumns)
      .from(customers)
      .where(isMatch)
      .orderBy(customers.searchText)
      .limit(limit);
    return { matches: await withBalances(tx, found), total: await tx.$count(customers, isMatch) };
  });
}

async function withBalances<Row extends ListedCustomer>(tx: Db, rows: Row[]): Promise<Row[]> {
  const moved = await readMovements(tx, 'balance', idsOf(rows));
  const byCustomer = groupBy(moved, (movement) => movement.ownerId);
  return rows.map((row) => ({
    ...row,
    balance: toAmount(applyMovements(row.balance, byCustomer.get(row.id) ?? [])),
  }));
}

/** Its balance and open items include the work that the server doesn't have yet. */
export function readCustomer(db: Db, id: string): Promise<StoredCustomer | null> {
  return db.together(async (tx) => {
    const found = await tx.select().from(customers).where(eq(customers.id, id));
    const [customer] = await withBalances(tx, found);
    if (!customer) return null;

    const moved = await readMovements(tx, 'openItem', [id]);
    return { ...customer, openItems: openItemsAfter(customer.openItems, moved) };
  });
}
