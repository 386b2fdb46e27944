import { and, eq } from 'drizzle-orm';

import type { Store } from '@/data/store';

import { isEmpty } from './listDrafts';
import { drafts } from './tables';

export async function deleteDraft(store: Store, draftId: string): Promise<void> {
  await store.write((tx) => tx.delete(drafts).where(eq(drafts.id, draftId)));
}

export async function deleteDraftIfEmpty(store: Store, draftId: string): Promise<void> {
  await store.write((tx) => tx.delete(drafts).where(and(eq(drafts.id, draftId), isEmpty)));
}
