import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/columns';

export const users = pgTable(
  'users',
  {
    ...syncedColumns(),
    username: text().notNull(),
    /** The username as it is compared at sign-in. */
    signInName: text().notNull(),
    passwordHash: text(),
    /** Set by the administrator alone, so that the ERP's nightly push doesn't undo it. */
    disabled: boolean().notNull().default(false),
    name: text(),
    warehouseId: text().notNull(),
    departmentId: text(),
    // Past ones too, since work done offline may date from before a move.
    allDepartmentIds: text().array().notNull(),
    allWarehouseIds: text().array().notNull(),
  },
  syncedKeys,
);
