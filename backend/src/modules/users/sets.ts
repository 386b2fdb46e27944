import { hash, verify } from '@node-rs/argon2';
import { byId, distinct, erpUserSchema, idsOf, type ErpUser } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import { invalid, type Problem } from '../../refusals';
import type { Scope } from '../companies/company';
import { itemProblem, storeBatch, type Batch, type PushedSet } from '../erp/batches';
import { pushFigures } from '../figures/baselines';
import type { Figure } from '../figures/values';
import { endSessionsOf } from '../sessions/service';
import { toSignInName } from '../sessions/signInName';
import { warehouses } from '../warehouses/tables';
import { users } from './tables';

type StoredUser = typeof users.$inferSelect;

export const pushedUsers: PushedSet<ErpUser> = {
  table: users,
  itemSchema: erpUserSchema,
  example: {
    id: 'U-1',
    username: 'mary',
    name: 'Mary Walsh',
    warehouseId: 'VAN-1',
    cashOnHand: '100.00',
  },
  references: [{ field: 'warehouseId', tables: [warehouses], noun: 'warehouse' }],

  async store(company, batch) {
    // Hashing is slow on purpose, so it is done before the company's other writers must wait.
    const items = await toRows(batch.items, await readUsers(company));
    const withNewPassword = items.filter((item) => item.passwordHash !== undefined);

    return company.write(async (write) => {
      const stored = await readUsers(write);
      const problems = [
        ...findMissingPasswords(batch, stored),
        ...findTakenUsernames(batch, stored),
      ];
      if (problems.length > 0) throw invalid(problems);

      await endSessionsOf(write, [...idsOf(withNewPassword), ...batch.deleted]);
      await pushFigures(write, batch.items.flatMap(cashOf), batch.includesThrough);
      return storeBatch(write, users, { ...batch, items }, 'account');
    });
  },
};

function cashOf({ id, cashOnHand }: ErpUser): Figure[] {
  return cashOnHand === undefined
    ? []
    : [{ figure: 'cash', ownerId: id, itemId: '', value: cashOnHand }];
}

function readUsers({ db, companyId }: Scope): Promise<StoredUser[]> {
  return db.select().from(users).where(eq(users.companyId, companyId));
}

/** A password that is pushed again keeps its hash, so that a nightly export signs nobody out. */
async function toRows(items: ErpUser[], stored: StoredUser[]) {
  const storedById = byId(stored);
  const rows = [];
  // One at a time, which leaves Node's worker threads free for reps who are signing in.
  for (const { id, username, name, warehouseId, departmentId, password } of items) {
    const before = storedById.get(id);
    const storedHash = before?.passwordHash;
    const isKept = !password || (storedHash && (await verify(storedHash, password)));
    const passwordHash = isKept ? undefined : await hash(password);
    rows.push({
      id,
      username,
      name,
      warehouseId,
      departmentId,
      passwordHash,
      signInName: toSignInName(username),
      allDepartmentIds: distinct([...(before?.allDepartmentIds ?? []), departmentId]),
      allWarehouseIds: distinct([...(before?.allWarehouseIds ?? []), warehouseId]),
    });
  }
  return rows;
}

function findMissingPasswords({ items }: Batch<ErpUser>, stored: StoredUser[]): Problem[] {
  const known = new Set(idsOf(stored));
  return items.flatMap(({ id, password }, index) =>
    password || known.has(id) ? [] : itemProblem(index, 'password', 'A new user needs a password'),
  );
}

function findTakenUsernames({ items, deleted }: Batch<ErpUser>, stored: StoredUser[]): Problem[] {
  const inBatch = new Set([...idsOf(items), ...deleted]);
  const others = stored.filter((user) => !user.deleted && !inBatch.has(user.id));
  const taken = new Set(others.map((user) => user.signInName));
  const problems = [];
  for (const [index, { username }] of items.entries()) {
    const signInName = toSignInName(username);
    if (taken.has(signInName)) {
      problems.push(itemProblem(index, 'username', `Another user is already called "${username}"`));
    }
    taken.add(signInName);
  }
  return problems;
}
