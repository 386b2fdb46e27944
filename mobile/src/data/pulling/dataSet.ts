import { syncPageSchema, type SyncPage, type SyncSet } from '@vanround/domain';
import type { z } from 'zod';

import type { Db } from '@/db/database';

interface DataSetDefinition<Item> {
  name: SyncSet;
  itemSchema: z.ZodType<Item>;
  save(tx: Db, items: Item[]): Promise<unknown>;
  remove(tx: Db, ids: string[]): Promise<unknown>;
}

/** A checked page that knows how to store its own items. */
export interface PulledPage extends SyncPage<{ id: string }> {
  saveItems(tx: Db): Promise<unknown>;
}

export interface DataSet {
  name: SyncSet;
  pageSchema: z.ZodType<PulledPage>;
  remove(tx: Db, ids: string[]): Promise<unknown>;
}

/** Describes a set that the phone pulls. The result hides the item type, so sets fit in one list. */
export function defineDataSet<Item extends { id: string }>(
  definition: DataSetDefinition<Item>,
): DataSet {
  const { name, itemSchema, save, remove } = definition;
  const pageSchema = syncPageSchema(itemSchema).transform((page) => ({
    ...page,
    saveItems: (tx: Db) => save(tx, page.items),
  }));
  return { name, pageSchema, remove };
}
