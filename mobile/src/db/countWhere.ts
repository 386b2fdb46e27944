import { sql, type SQL } from 'drizzle-orm';

/** For several counts in one pass over a table. */
export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}
