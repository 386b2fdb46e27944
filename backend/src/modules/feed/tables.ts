import type { FeedItem } from '@vanround/domain';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { companyIdColumn } from '../companies/tables';
import type { Flag } from './flags';

/** Everything that phones have sent. Each company's ids count up from 1, in commit order. */
export const feed = pgTable(
  'feed',
  {
    companyId: companyIdColumn(),
    id: bigint({ mode: 'number' }).notNull(),
    kind: text().$type<FeedItem['kind']>().notNull(),
    /** The phone's uuid for the item. */
    itemId: text().notNull(),
    /** Tells a repeat from another item under the same uuid. */
    requestHash: text().notNull(),
    entityId: text().notNull(),
    userId: text().notNull(),
    deviceId: text(),
    /** Its place in that device's outbox. */
    sequence: integer(),
    receivedAt: instant().notNull(),
    status: text().$type<FeedItem['status']>().notNull().default('waiting'),
    flags: text().$type<Flag>().array().notNull(),
    body: json().$type<FeedItem['body']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    unique().on(table.itemId, table.kind, table.companyId),
    index().on(table.deviceId, table.companyId, table.userId, table.sequence),
  ],
);

export type FeedRow = typeof feed.$inferSelect;
