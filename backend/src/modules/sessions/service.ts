import type { User } from '@vanround/domain';
import { and, eq, gt, not, sql } from 'drizzle-orm';

import type { Database, Db } from '../../db/database';
import { isAnyOf, preparedOnce } from '../../db/sql';
import { newSecret, sha256 } from '../../secrets';
import { openCompany, type Company, type Scope } from '../companies/company';
import { companies } from '../companies/tables';
import { sendNotices } from '../live/notices';
import { users } from '../users/tables';
import { sessions } from './tables';

/** A signed-in rep, for the length of one request. */
export interface Rep {
  user: User;
  allDepartmentIds: string[];
  allWarehouseIds: string[];
  deviceId: string | null;
  company: Company;
  tokenHash: string;
  /** The company's clock when the request began. Every write up to it had committed by then. */
  clock: string;
}

// A session ends after 30 days without use. It is renewed once a day, so most requests only read.
const newExpiry = sql`now() + interval '30 days'`;
const isDueForRenewal = sql<boolean>`${sessions.expiresAt} < ${newExpiry} - interval '1 day'`;
const isLive = gt(sessions.expiresAt, sql`now()`);

export const maySignIn = and(not(users.deleted), not(users.disabled));

/** For a query that joins users to companies. */
export const userFields = {
  id: users.id,
  companyCode: companies.code,
  username: users.username,
  name: sql<string>`coalesce(${users.name}, ${users.username})`,
  warehouseId: users.warehouseId,
  departmentId: users.departmentId,
};

/** Returns the token. Only its hash is kept. */
export async function startSession({ db, companyId }: Scope, userId: string): Promise<string> {
  const token = newSecret();
  await db.delete(sessions).where(not(isLive));
  await db
    .insert(sessions)
    .values({ tokenHash: sha256(token), companyId, userId, expiresAt: newExpiry });
  return token;
}

const sessionQueryOf = preparedOnce((db) =>
  db
    .select({
      user: userFields,
      allDepartmentIds: users.allDepartmentIds,
      allWarehouseIds: users.allWarehouseIds,
      companyId: companies.id,
      clock: companies.clock,
      isDueForRenewal,
    })
    .from(sessions)
    .innerJoin(companies, eq(companies.id, sessions.companyId))
    .innerJoin(users, and(eq(users.companyId, sessions.companyId), eq(users.id, sessions.userId)))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isLive, maySignIn))
    .prepare('session'),
);

export async function findRep(
  database: Database,
  token: string,
  deviceId: string | null = null,
): Promise<Rep | undefined> {
  const tokenHash = sha256(token);
  const [session] = await sessionQueryOf(database.db).execute({ tokenHash });
  if (!session) return undefined;

  if (session.isDueForRenewal) {
    await database.db
      .update(sessions)
      .set({ expiresAt: newExpiry })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  const { user, allDepartmentIds, allWarehouseIds, clock } = session;
  const company = openCompany(database, session.companyId);
  return { user, allDepartmentIds, allWarehouseIds, deviceId, company, tokenHash, clock };
}

export async function findLiveSessions(db: Db, tokenHashes: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(isAnyOf(sessions.tokenHash, tokenHashes), isLive));
  return new Set(rows.map((row) => row.tokenHash));
}

export async function endSession({ company, tokenHash }: Rep): Promise<void> {
  await company.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  await sendNotices(company.db, [{ kind: 'sessionsEnded' }]);
}

export async function endSessionsOf({ db, companyId }: Scope, userIds: string[]): Promise<void> {
  const { rowCount } = await db
    .delete(sessions)
    .where(and(eq(sessions.companyId, companyId), isAnyOf(sessions.userId, userIds)));
  if (rowCount) await sendNotices(db, [{ kind: 'sessionsEnded' }]);
}
