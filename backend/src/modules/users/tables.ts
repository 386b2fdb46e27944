import { pgTable, text } from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/columns';

export const users = pgTable(
  'users',
  {
    ...syncedColumns(),
    username: text().notNull(),
    /** The username as it is compared at sign-in. */
    signInName: text().notNull(),
    passwordHash: text(),
    name: text(),
    warehouseId: text().notNull(),
    departmentId: text(),
    /** Every department they have been in. Work done offline may name its customers. */
    allDepartmentIds: text().array().notNull(),
  },
  syncedKeys,
);
