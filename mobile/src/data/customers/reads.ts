import { bareTaxId } from '@vanround/domain';
import { and, eq, or } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { contains, containsWords } from '@/db/search';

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
export async function searchCustomers(
  db: Db,
  { query = '', routeDay, limit }: CustomerSearch,
): Promise<{ matches: ListedCustomer[]; total: number }> {
  const isMatch = and(
    hasNameOrTaxId(query),
    routeDay ? eq(customers.routeDay, routeDay) : undefined,
  );
  const matches = await db
    .select(listedColumns)
    .from(customers)
    .where(isMatch)
    .orderBy(customers.searchText)
    .limit(limit);

  return { matches, total: await db.$count(customers, isMatch) };
}

export async function readCustomer(db: Db, id: string): Promise<StoredCustomer | null> {
  const [customer] = await db.select().from(customers).where(eq(customers.id, id));
  return customer ?? null;
}
