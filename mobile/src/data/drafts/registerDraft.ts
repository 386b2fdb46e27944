import {
  DOCUMENT_TYPES,
  documentSchema,
  dueDateOf,
  movementsOf,
  sentDocumentSchema,
  type CalendarDate,
  type RegisteredDocument,
} from '@vanround/domain';
import type { z } from 'zod';

import { readAccount } from '@/data/account/reads';
import { readToday } from '@/data/account/today';
import { saveDocuments } from '@/data/documents/documentSet';
import { readDocument } from '@/data/documents/reads';
import { takeNumber } from '@/data/numbers/takeNumber';
import { enqueue } from '@/data/outbox/enqueue';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import { goesOnDocument, voidCountsOf } from './counting';
import { readDraft } from './readDraft';
import { refuse } from './refuse';
import {
  checkDraft,
  checkFailedItems,
  checkPin,
  checkReturn,
  checkStock,
  checkWarehouse,
  isWorthRefreshingStock,
  needsStockCheck,
} from './registerChecks';
import { readCreditedBefore } from './replacing';
import type { Draft, RegisterRefusal } from './types';

export type Registration = { ok: true; number: string } | RegisterRefusal;

interface Occasion {
  now: Date;
  today: CalendarDate;
  warehouseId: string;
  stockUnverified: boolean;
}

/** The number is taken only once the API's schema has passed the rest. */
const NOT_YET_NUMBERED = 'unnumbered';

function documentFrom(draft: Draft, occasion: Occasion, newId: () => string): RegisteredDocument {
  const { now, today, warehouseId, stockUnverified } = occasion;
  return {
    ...draft,
    number: NOT_YET_NUMBERED,
    state: 'queued',
    rejectReason: null,
    fiscalised: false,
    createdAt: now.toISOString(),
    issueDate: today,
    dueDate: dueDateOf(draft, today, draft.customer?.paymentDays ?? 0),
    warehouseId,
    stockUnverified,
    lines: draft.lines.filter(goesOnDocument).map((line) => ({
      ...line,
      id: line.isEditable ? line.id : newId(),
      correctsLineId: draft.correctsDocumentId && line.correctsLineId,
    })),
  };
}

function describeInvalid({ issues: [issue] }: z.ZodError): string {
  if (issue?.path[0] === 'note') return `The note is too long. ${issue.message}.`;
  if (issue?.code === 'invalid_format') return 'An amount on this document is too large to book';
  return issue?.message ?? 'The office could not book this document';
}

async function lockAndQueue(tx: Db, document: RegisteredDocument, userId: string, now: Date) {
  const { id, type, number, buyer } = document;
  await saveDocuments(tx, [{ ...document, madeHere: true }]);
  await voidCountsOf(tx, document);
  await enqueue(
    tx,
    {
      id,
      entity: 'document',
      entityId: id,
      path: '/documents',
      body: document,
      title: `${DOCUMENT_TYPES[type].label} ${number}`,
      subtitle: buyer?.name ?? '',
    },
    now,
    movementsOf(document, userId),
  );
}

/** The second of two taps finds the draft gone, and gets the answer of the first. */
async function readEarlierAnswer(tx: Db, id: string): Promise<Registration> {
  const document = await readDocument(tx, id);
  if (!document) throw new Error('This draft has been deleted');
  return { ok: true, number: document.number };
}

async function register(
  tx: Db,
  store: Store,
  draftId: string,
  isStockFresh: boolean,
): Promise<Registration> {
  const now = store.clock.now();
  const today = await readToday(tx, now);
  const draft = await readDraft(tx, draftId, today);
  if (!draft) return readEarlierAnswer(tx, draftId);

  const stockUnverified = needsStockCheck(draft) && !isStockFresh;
  const refusal =
    checkDraft(draft, today) ??
    (await checkWarehouse(tx, draft)) ??
    (await checkFailedItems(tx, draft)) ??
    checkStock(draft, stockUnverified) ??
    (await checkReturn(tx, draft)) ??
    checkPin(draft);
  if (refusal) return refusal;

  const { user } = await readAccount(tx);
  const occasion = { now, today, warehouseId: user.warehouseId, stockUnverified };
  const document = {
    ...documentFrom(draft, occasion, store.newId),
    creditedBefore: await readCreditedBefore(tx, draft),
  };
  const { error } = sentDocumentSchema.safeParse(document);
  if (error) return refuse('invalid', describeInvalid(error));

  const number = await takeNumber(tx, draft.type, DOCUMENT_TYPES[draft.type].prefix);
  // Parsing leaves out what only the editor needed.
  await lockAndQueue(tx, documentSchema.parse({ ...document, number }), user.id, now);
  return { ok: true, number };
}

/** Checks, numbers, locks and queues in one transaction, after asking the server for the stock. */
export async function registerDraft(
  store: Store,
  draftId: string,
  refreshStock: () => Promise<{ ok: boolean }>,
): Promise<Registration> {
  const isStockFresh =
    (await isWorthRefreshingStock(store.db, draftId)) && (await refreshStock()).ok;
  return store.write((tx) => register(tx, store, draftId, isStockFresh));
}
