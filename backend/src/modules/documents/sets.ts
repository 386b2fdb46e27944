import { documentSchema } from '@vanround/domain';
import { sql } from 'drizzle-orm';

import type { PulledSet } from '../sync/pages';
import { documents } from './tables';

export const pulledDocuments: PulledSet = {
  table: documents,
  itemSchema: documentSchema,
  // Each comes with all its lines.
  pageSize: 250,
  isVisibleTo: ({ user }) =>
    sql`(${documents.userId} = ${user.id} and ${documents.stamp} > now() - interval '90 days')`,
};
