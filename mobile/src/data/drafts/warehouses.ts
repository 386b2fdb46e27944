import { DOCUMENT_TYPES, idsOf, type DocumentType } from '@vanround/domain';
import { desc, inArray } from 'drizzle-orm';

import { readAccount } from '@/data/account/reads';
import { documents } from '@/data/documents/tables';
import type { Db } from '@/db/database';

export async function readOtherWarehouseIds(db: Db): Promise<string[]> {
  const { user, warehouses } = await readAccount(db);
  return idsOf(warehouses).filter((id) => id !== user.warehouseId);
}

/** The only other warehouse, or else the one that the rep dealt with last. */
export async function readLikelyWarehouse(db: Db, type: DocumentType): Promise<string | null> {
  if (DOCUMENT_TYPES[type].otherWarehouse === 'none') return null;
  const ids = await readOtherWarehouseIds(db);
  if (ids.length < 2) return ids[0] ?? null;

  const [latest] = await db
    .select({ id: documents.otherWarehouseId })
    .from(documents)
    .where(inArray(documents.otherWarehouseId, ids))
    .orderBy(desc(documents.issueDate), desc(documents.createdAt))
    .limit(1);
  return latest?.id ?? null;
}
