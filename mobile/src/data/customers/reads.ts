import { bareTaxId } from '@vanround/domain';
import { and, eq, or } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contains, containsWords } from '@/db/search';

import { withMoneyOwed, withPackagingHeld } from './figures';
import { customers } from './tables';

export type StoredCustomer = typeof customers.$inferSelect;

const listedColumns = {
  id: customers.id,
  name: customers.name,
  address: customers.address,
  balance: customers.balance,
  creditLimit: customers.creditLimit,
  openItems: customers.openItems,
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
    return { matches: await withMoneyOwed(tx, found), total: await tx.$count(customers, isMatch) };
  });
}

/** Its figures include the work that the server doesn't have yet. */
export function readCustomer(db: Db, id: string): Promise<StoredCustomer | null> {
  return db.together(async (tx) => {
    const found = await tx.select().from(customers).where(eq(customers.id, id));
    const [customer] = await withMoneyOwed(tx, found);
    return customer ? withPackagingHeld(tx, customer) : null;
  });
}
