import { and, eq, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Scope } from '../companies/company';
import { documents } from './tables';

export type DocumentHead = Pick<
  typeof documents.$inferSelect,
  'id' | 'number' | 'state' | 'userId' | 'customerId'
>;

function readHeads({ db, companyId }: Scope, condition: SQL): Promise<DocumentHead[]> {
  const { id, number, state, userId, customerId } = documents;
  return db
    .select({ id, number, state, userId, customerId })
    .from(documents)
    .where(and(eq(documents.companyId, companyId), condition));
}

export async function readNumbered(scope: Scope, numbers: string[]): Promise<DocumentHead[]> {
  return numbers.length > 0 ? readHeads(scope, isAnyOf(documents.number, numbers)) : [];
}

export async function readHeadsOf(scope: Scope, ids: string[]): Promise<DocumentHead[]> {
  return ids.length > 0 ? readHeads(scope, isAnyOf(documents.id, ids)) : [];
}
