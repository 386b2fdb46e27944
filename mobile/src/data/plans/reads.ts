import type { Plan } from '@vanround/domain';
import { eq } from 'drizzle-orm';

import type { Db } from '@/db/database';

import { plans } from './tables';

export async function readPlan(db: Db, id: string): Promise<Plan | null> {
  const [plan] = await db.select().from(plans).where(eq(plans.id, id));
  return plan ?? null;
}
