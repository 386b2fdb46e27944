import { and, eq, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { isFailedItemOf } from '@/data/outbox/reads';
import { isOneOf } from '@/db/bulk';

import { documents } from './tables';

const copies = alias(documents, 'copies');
const receipts = alias(documents, 'receipts');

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

/** A goods receipt that loads one of these requirements, or a packaging note for one of these sales. */
export function isMadeFrom(ids: readonly string[]) {
  return sql`${documents.id} in (
    select made.id from ${documents} made, json_each(made.sourceDocumentIds) source
    where made.sourceDocumentIds is not null and ${isOneOf(sql`source.value`, ids)}
  )`;
}

/**
 * A requirement whose warehouse has loaded the van since the day it was needed, on a goods receipt
 * that names no requirement: one written by hand, or downloaded from an earlier phone.
 */
export const isLoadedWithoutLink = sql`exists (
  select 1 from ${documents} ${receipts}
  where ${receipts.type} = 'goodsReceipt' and ${receipts.state} != 'rejected'
    and ${receipts.sourceDocumentIds} is null
    and ${receipts.otherWarehouseId} is ${documents.otherWarehouseId}
    and ${receipts.issueDate} >= ${documents.deliveryDate}
    and ${receipts.createdAt} > ${documents.createdAt}
)`;
