import { erpPlanSchema, planSchema, type ErpPlan } from '@vanround/domain';
import { eq, sql } from 'drizzle-orm';

import { storeBatch, type PushedSet } from '../erp/batches';
import type { PulledSet } from '../sync/pages';
import { noteFormerViewers, wasSeenBy } from '../sync/viewers';
import { users } from '../users/tables';
import { plans } from './tables';

export const pulledPlans: PulledSet = {
  table: plans,
  itemSchema: planSchema,
  computedFields: () => ({ endDate: sql`greatest(${plans.startDate}, ${plans.endDate})` }),
  isVisibleTo: ({ user }) => eq(plans.userId, user.id),
  wasVisibleTo: (rep) => wasSeenBy(plans, rep),
};

export const pushedPlans: PushedSet<ErpPlan> = {
  table: plans,
  itemSchema: erpPlanSchema,
  example: { id: 'PLAN-1', userId: 'U-1', name: 'Thursday round', startDate: '2027-01-07' },
  references: [{ field: 'userId', tables: [users], noun: 'user' }],
  store: (company, batch) =>
    company.write(async (write) => {
      const items = await noteFormerViewers(write, plans, batch.items);
      return storeBatch(write, plans, { ...batch, items }, 'plans');
    }),
};
