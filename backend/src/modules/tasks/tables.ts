import type { Step, TaskState } from '@vanround/domain';
import { date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { syncedColumns, syncedKeys } from '../sync/columns';
import { formerViewersColumn } from '../sync/viewers';

export const tasks = pgTable(
  'tasks',
  {
    ...syncedColumns(),
    userId: text().notNull(),
    formerViewers: formerViewersColumn(),
    customerId: text(),
    planId: text(),
    position: integer(),
    title: text().notNull(),
    instructions: text().notNull().default(''),
    dueDate: date().notNull(),
    checklist: jsonb().$type<Step[]>().notNull().default([]),
    state: text().$type<TaskState>().notNull().default('open'),
    reason: text(),
    reasonDetails: text(),
    notes: text().notNull().default(''),
    finishedAt: instant(),
    followUpOf: text(),
  },
  (table) => [...syncedKeys(table), index().on(table.companyId, table.userId, table.customerId)],
);

export type TaskRow = typeof tasks.$inferSelect;
