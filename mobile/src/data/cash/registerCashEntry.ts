import {
  CASH_DIRECTIONS,
  cashEntrySchema,
  cashMovementsOf,
  createFormat,
  findCashProblem,
  findPayerProblem,
  settle,
  toAmount,
  type CashDirection,
  type CashEntry,
  type Decimal,
} from '@vanround/domain';

import type { Db } from '@/db/database';
import { problemWith } from '@/utils/problemWith';

import { readAccount, readCashOnHand } from '../account/reads';
import { readToday } from '../account/today';
import { readCustomer, type StoredCustomer } from '../customers/reads';
import { takeNumber } from '../numbers/takeNumber';
import { enqueue } from '../outbox/enqueue';
import type { Store } from '../store';
import { readCashEntry } from './reads';
import { cashEntries } from './tables';

export interface NewCashEntry {
  /** Made once by the form, so that saving twice makes one entry. */
  id: string;
  direction: CashDirection;
  amount: Decimal;
  customerId?: string | null;
  payerText?: string;
  openItemIds?: readonly string[];
  note?: string;
}

export interface CashRefusal {
  ok: false;
  field: 'amount' | 'customerId' | 'payerText' | 'note' | 'settlements';
  message: string;
}

function refuse(field: CashRefusal['field'], message: string): CashRefusal {
  return { ok: false, field, message };
}

async function entryFrom(
  tx: Db,
  input: NewCashEntry,
  customer: StoredCustomer | null,
  now: Date,
): Promise<CashEntry> {
  const { id, direction, amount, payerText = '', openItemIds = [], note = '' } = input;
  const chosen = customer?.openItems.filter((item) => openItemIds.includes(item.id)) ?? [];
  const settlements = direction === 'in' ? settle(amount, chosen) : [];

  return {
    id,
    number: null,
    state: 'queued',
    direction,
    amount: toAmount(amount),
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    payerText: customer ? null : payerText.trim(),
    settlements,
    settledDocumentIds: settlements.map((settlement) => settlement.documentId),
    note: note.trim(),
    createdAt: now.toISOString(),
    issueDate: await readToday(tx, now),
  };
}

async function findRefusal(tx: Db, entry: CashEntry): Promise<CashRefusal | null> {
  const payerProblem = findPayerProblem(entry);
  if (payerProblem) return refuse('payerText', payerProblem);

  for (const field of ['payerText', 'note', 'settlements'] as const) {
    const problem = problemWith(cashEntrySchema.shape[field], entry[field]);
    if (problem) return refuse(field, problem);
  }

  const { money } = createFormat((await readAccount(tx)).company);
  const cashProblem = findCashProblem(entry, await readCashOnHand(tx), money);
  return cashProblem ? refuse('amount', cashProblem) : null;
}

async function numberAndQueue(tx: Db, unnumbered: CashEntry, now: Date): Promise<void> {
  const { id, direction, customerName, payerText } = unnumbered;
  const { label, prefix } = CASH_DIRECTIONS[direction];
  const { user } = await readAccount(tx);
  const entry = { ...unnumbered, number: await takeNumber(tx, `cash-${direction}`, prefix) };

  await tx.insert(cashEntries).values(entry);
  await enqueue(
    tx,
    {
      id,
      entity: 'cash',
      entityId: id,
      path: '/cash',
      body: entry,
      title: `${label} ${entry.number}`,
      subtitle: customerName ?? payerText ?? '',
    },
    now,
    cashMovementsOf(entry, user.id),
  );
}

/** Checks, numbers, locks and queues a receipt or a payout in one transaction. */
export function registerCashEntry(
  store: Store,
  input: NewCashEntry,
): Promise<{ ok: true } | CashRefusal> {
  return store.write(async (tx) => {
    if (await readCashEntry(tx, input.id)) return { ok: true };

    const amountProblem = problemWith(cashEntrySchema.shape.amount, input.amount);
    if (amountProblem) return refuse('amount', amountProblem);

    const customer = input.customerId ? await readCustomer(tx, input.customerId) : null;
    if (input.customerId && !customer) {
      return refuse('customerId', 'This customer is no longer on your list');
    }

    const now = store.clock.now();
    const entry = await entryFrom(tx, input, customer, now);
    const refusal = await findRefusal(tx, entry);
    if (refusal) return refusal;

    await numberAndQueue(tx, entry, now);
    return { ok: true };
  });
}
