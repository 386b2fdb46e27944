import type { DocumentType } from '@vanround/domain';

import { readDocument, type StoredDocument } from '@/data/documents/reads';
import { addProduct } from '@/data/drafts/addProduct';
import { changeHeader, type HeaderChange } from '@/data/drafts/changeHeader';
import { registerDraft, type Registration } from '@/data/drafts/registerDraft';
import { startDraft } from '@/data/drafts/startDraft';

import type { TestPhone } from './phone/testPhone';

type Phone = Pick<TestPhone, 'store' | 'sync'>;

export interface DraftOutline extends HeaderChange {
  type?: DocumentType;
  customerId?: string;
  /** Quantities by product id. */
  lines?: Record<string, string>;
}

/** Makes a draft, an invoice unless told otherwise, and returns its id. */
export async function draftOf({ store }: Phone, outline: DraftOutline = {}): Promise<string> {
  const { type = 'invoice', customerId, lines = {}, ...header } = outline;
  const draftId = await startDraft(store, { type, customerId });
  if (Object.keys(header).length > 0) await changeHeader(store, draftId, header);

  for (const [productId, qty] of Object.entries(lines)) {
    const added = await addProduct(store, { draftId, productId, qty });
    if (!added.ok) throw new Error(added.message);
  }
  return draftId;
}

export function register({ store, sync }: Phone, draftId: string): Promise<Registration> {
  return registerDraft(store, draftId, sync.refreshStock);
}

/** Registers a draft, given by its id or an outline, which must not be refused. */
export async function issue(phone: Phone, draft: string | DraftOutline): Promise<StoredDocument> {
  const id = typeof draft === 'string' ? draft : await draftOf(phone, draft);
  const result = await register(phone, id);
  const document = await readDocument(phone.store.db, id);
  if (!document) throw new Error(`The draft was refused: ${JSON.stringify(result)}`);
  return document;
}
