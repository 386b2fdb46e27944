import { and, eq, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { isFailedItemOf } from '@/data/outbox/reads';

import { documents } from './tables';

const copies = alias(documents, 'copies');

/** Rejected, and neither replaced by a registered copy nor confirmed as undone. */
export const isUnsettledRejection = and(
  eq(documents.state, 'rejected'),
  not(documents.undone),
  sql`not exists (
    select 1 from ${documents} ${copies} where ${copies.replacesDocumentId} = ${documents.id}
  )`,
);

/** Joins a document to its outbox item, if that waits for the rep's Retry. */
export const isItsFailedItem = isFailedItemOf('document', documents.id);
