import { byId, idField } from '@vanround/domain';
import { and, getTableColumns, not } from 'drizzle-orm';
import { z } from 'zod';

import type { Scope } from '../companies/company';
import { withIds } from '../sync/rows';
import type { PushedItem, PushedSet } from './batches';

/** Takes the required fields that an item lacks from its stored row, so a price list needs no names. */
export async function withStoredFields(
  scope: Scope,
  { table, itemSchema, oneOf = [] }: PushedSet,
  items: PushedItem[],
): Promise<PushedItem[]> {
  const required = Object.entries(itemSchema.shape)
    .filter(([, schema]) => !z.safeParse(schema, undefined).success)
    .map(([field]) => field);

  function lackedBy(item: PushedItem): string[] {
    const isLacking = (field: string) => item[field] === undefined;
    return [...required.filter(isLacking), ...(oneOf.every(isLacking) ? oneOf : [])];
  }

  const ids = items
    .filter((item) => lackedBy(item).length > 0)
    .flatMap((item) => idField.safeParse(item.id).data ?? []);
  if (!table || ids.length === 0) return items;

  const rows = await scope.db
    .select({ id: table.id, fields: getTableColumns(table) })
    .from(table)
    .where(and(withIds(scope, table, ids), not(table.deleted)));
  const storedById = byId(rows);

  return items.map((item) => {
    const stored = typeof item.id === 'string' && storedById.get(item.id);
    if (!stored) return item;
    return {
      ...item,
      ...Object.fromEntries(lackedBy(item).map((field) => [field, stored.fields[field]])),
    };
  });
}
