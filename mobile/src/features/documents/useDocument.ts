import { readLinkedDocuments } from '@/data/documents/lists';
import { isUnsettled, readDocument, readReturnable } from '@/data/documents/reads';
import type { Db } from '@/db/database';
import { useRead } from '@/hooks/useRead';

async function readWithRelations(db: Db, id: string) {
  const document = await readDocument(db, id);
  if (!document) return null;

  return {
    document,
    isUnsettled: await isUnsettled(db, id),
    linked: await readLinkedDocuments(db, id),
    returnable: await readReturnable(db, id),
  };
}

export type DocumentWithRelations = NonNullable<Awaited<ReturnType<typeof readWithRelations>>>;

export function useDocument(id: string) {
  return useRead(['document', id], (db) => readWithRelations(db, id));
}
