import type { Step, TaskState } from '@vanround/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// No foreign keys: a task can arrive before its customer or plan, and outlive them.
export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    customerId: text(),
    planId: text(),
    position: integer(),
    title: text().notNull(),
    instructions: text().notNull(),
    dueDate: text().notNull(),
    checklist: text({ mode: 'json' }).$type<Step[]>().notNull(),
    state: text().$type<TaskState>().notNull(),
    reason: text(),
    reasonDetails: text(),
    notes: text().notNull(),
    finishedAt: text(),
    followUpOf: text(),
    /** The title without case or accents. */
    searchText: text().notNull(),
    /** Tells a task whose edits are all sent from one that never had any. */
    editedHere: integer({ mode: 'boolean' }).notNull().default(false),
    /**
     * The office deleted it or gave it to someone else. It leaves the lists, but the row stays so
     * that a rep who has it open can finish.
     */
    withdrawn: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('tasksByDueDate').on(table.dueDate),
    index('tasksByState').on(table.state, table.dueDate),
    index('tasksByPlan').on(table.planId),
    index('tasksByOriginal').on(table.followUpOf),
    index('tasksByFinish').on(table.finishedAt),
    index('tasksByCustomer').on(table.customerId, table.state),
  ],
);
