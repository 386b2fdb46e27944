import type { FeedItem } from '@vanround/domain';
import { bigint, json, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/sql';
import { companyIdColumn } from '../companies/tables';

/** Everything that phones have sent. Ids are drawn inside a company's write, so they commit in order. */
export const feed = pgTable(
  'feed',
  {
    companyId: companyIdColumn(),
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: text().$type<FeedItem['kind']>().notNull(),
    /** The phone's uuid for the item. */
    itemId: uuid().notNull(),
    /** Tells a repeat from another item under the same uuid. */
    requestHash: text().notNull(),
    entityId: text().notNull(),
    userId: text().notNull(),
    receivedAt: instant().notNull(),
    status: text().$type<FeedItem['status']>().notNull().default('waiting'),
    flags: text().array().notNull(),
    body: json().$type<FeedItem['body']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique().on(table.itemId, table.kind, table.companyId),
  ],
);
