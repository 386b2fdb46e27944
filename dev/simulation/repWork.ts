import {
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  hasPrices,
  type DocumentType,
} from '@vanround/domain';

import { registerCashEntry } from '@/data/cash/registerCashEntry';
import { readCustomer } from '@/data/customers/reads';
import { readUnsettledRejections } from '@/data/documents/lists';
import { readReturnable } from '@/data/documents/reads';
import { approve } from '@/data/drafts/approve';
import { copyToDraft } from '@/data/drafts/copyToDraft';
import { deleteDraft } from '@/data/drafts/deleteDraft';
import { startReturn } from '@/data/drafts/startReturn';
import { markPrinted } from '@/data/fiscal/records';
import { createTask } from '@/data/tasks/createTask';
import { markDone } from '@/data/tasks/markDone';
import { markNotDone } from '@/data/tasks/markNotDone';
import { saveNotes } from '@/data/tasks/saveNotes';
import { toggleStep } from '@/data/tasks/toggleStep';
import type { Session } from '@/sync/engine';

import { draftOf, register, TODAY } from '../testing';
import type { Dice } from './dice';
import type { Paper } from './papers';
import { CUSTOMERS, DEPOT, GOODS, PACKAGING, WEIGHED, type Rep } from './world';

export interface Job extends Pick<Session, 'store' | 'sync'> {
  rep: Rep;
  dice: Dice;
  /** Names the work before it is finished, since the app may not live to report it. */
  attempt(kind: Paper['kind'], id: string): void;
}

export const notesOn = (taskId: string) => `Notes on ${taskId}`;

async function finishTask({ store, dice, attempt }: Job, taskId: string) {
  if ((await saveNotes(store, { taskId, notes: notesOn(taskId) })) !== 'saved') return;
  await toggleStep(store, { taskId, stepId: 'Shelves' });
  attempt('task', taskId);
  await (dice.chance(70)
    ? markDone(store, taskId)
    : markNotDone(store, { taskId, reason: 'Closed' }));
}

async function doPlannedTask(job: Job) {
  const taskId = job.rep.taskIds.shift();
  if (taskId) await finishTask(job, taskId);
}

async function doOwnTask(job: Job) {
  await finishTask(job, await createTask(job.store, { title: 'Call in', dueDate: TODAY }));
}

async function registerOrDelete(job: Job, draftId: string) {
  job.attempt('document', draftId);
  let result = await register(job, draftId);
  if (!result.ok && result.refusal === 'pinNeeded') {
    await approve(job.store, draftId, result.requests);
    result = await register(job, draftId);
  }
  if (!result.ok) await deleteDraft(job.store, draftId);
}

function someLines(dice: Dice, type: DocumentType): Record<string, string> {
  const { lines, stock } = DOCUMENT_TYPES[type];
  const most = stock === 'down' || hasPrices({ type }) ? 5 : 40;
  const ids = [1, 2, 3].map(() => dice.pick(lines === 'packaging' ? PACKAGING : GOODS));
  const quantityOf = (id: string) =>
    id === WEIGHED ? dice.between(1, most * 1000) / 1000 : dice.between(1, most);
  return Object.fromEntries(ids.map((id) => [id, String(quantityOf(id))]));
}

async function makeDocument(job: Job) {
  const { dice } = job;
  const type = dice.pick(DOCUMENT_TYPE_NAMES);
  const { customer, otherWarehouse } = DOCUMENT_TYPES[type];
  const draftId = await draftOf(job, {
    type,
    lines: someLines(dice, type),
    ...(customer !== 'none' && { customerId: dice.pick(CUSTOMERS) }),
    ...(otherWarehouse !== 'none' && { otherWarehouseId: DEPOT }),
    ...(hasPrices({ type }) && {
      paymentMethod: dice.pick(['cash', 'transfer', 'credit'] as const),
    }),
  });
  await registerOrDelete(job, draftId);
}

async function takeReturn(job: Job) {
  const sale = job.rep.papers.findLast(
    (paper) => paper.kind === 'document' && paper.type === 'invoice',
  );
  await job.sync.whenIdle();
  const [first] = sale ? await readReturnable(job.store.db, sale.id) : [];
  if (sale && first)
    await registerOrDelete(job, await startReturn(job.store, sale.id, [first.line.id]));
}

async function replaceRejected(job: Job) {
  // A return can't be copied before its sale is, and that refusal is thrown.
  const rejected = (await readUnsettledRejections(job.store.db)).filter(
    ({ type }) => type !== 'return',
  );
  if (rejected.length === 0) return;
  await registerOrDelete(job, await copyToDraft(job.store, job.dice.pick(rejected).id));
}

async function fiscalise({ store, rep, attempt }: Job) {
  const last = rep.papers.findLast(
    (paper) =>
      paper.kind === 'fiscalisation' || (paper.kind === 'document' && paper.type === 'receipt'),
  );
  if (last?.kind !== 'document') return;
  attempt('fiscalisation', last.id);
  await markPrinted(store, last.id);
}

async function moveCash({ store, dice, attempt }: Job) {
  const id = store.newId();
  const customer = dice.chance(60) ? await readCustomer(store.db, dice.pick(CUSTOMERS)) : null;
  attempt('cash', id);
  await registerCashEntry(store, {
    id,
    direction: dice.chance(60) ? 'in' : 'out',
    amount: dice.amount(150),
    customerId: customer?.id,
    payerText: 'Market stall',
    openItemIds: customer?.openItems.slice(0, 3).map((item) => item.id),
  });
}

/** Listed as often as each should happen. */
export const JOBS: ((job: Job) => Promise<void>)[] = [
  ...Array.from({ length: 6 }, () => makeDocument),
  doPlannedTask,
  doPlannedTask,
  doOwnTask,
  takeReturn,
  replaceRejected,
  fiscalise,
  moveCash,
  moveCash,
  ({ sync }) => sync.syncNow(),
];
